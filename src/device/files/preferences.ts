import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseJsonOrNull } from '@/storage/files/format';

type PreferenceKey = 'deviceId' | 'settings' | 'lastProjectId' | 'tableReadings';

/** Null where nothing readable is stored. */
export async function readPreference(key: PreferenceKey): Promise<unknown> {
  return parseJsonOrNull((await AsyncStorage.getItem(key)) ?? '');
}

export function writePreference(key: PreferenceKey, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
