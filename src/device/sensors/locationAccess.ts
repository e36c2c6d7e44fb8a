import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const IOS_PROBE_MS = 250;

async function androidAccess(mayAsk: boolean): Promise<boolean> {
  const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } = PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(fine)) return true;
  if (!mayAsk) return false;
  // Android ignores a request for precise location that does not name approximate location too.
  const answers = await PermissionsAndroid.requestMultiple([fine, coarse]);
  return answers[fine] === PermissionsAndroid.RESULTS.GRANTED;
}

/** On iOS a watch reports only a new permission refusal, while a single request also reports an earlier one. */
function iosAccess(): Promise<boolean> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { enableHighAccuracy: true, timeout: IOS_PROBE_MS },
    );
  });
}

/** False where the user has refused precise location. Call it only while nothing is watching. */
export function hasLocationAccess(mayAsk: boolean): Promise<boolean> {
  const android = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: android,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The receiver itself: Play services would also ask Google.
    locationProvider: 'android',
  });
  return android ? androidAccess(mayAsk) : iosAccess();
}
