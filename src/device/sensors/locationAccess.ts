// Approximate location gives fixes kilometres wide, and only expo-location tells it apart on iOS.
import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

function isPrecise({ granted, ios, android }: LocationPermissionResponse): boolean {
  return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

/** False where the user has refused precise location. */
export async function hasLocationAccess(mayAsk: boolean): Promise<boolean> {
  if (isPrecise(await getForegroundPermissionsAsync())) return true;
  return mayAsk && isPrecise(await requestForegroundPermissionsAsync());
}
