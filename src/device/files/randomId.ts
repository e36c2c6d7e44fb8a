import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** A uuid from the system's random bytes. The library's own default is Math.random. */
export function randomId(): string {
  return uuid.v4({ random: Array.from(getRandomValues(new Uint8Array(16))) });
}
