import { Directory, Paths } from 'expo-file-system';

/** The address from which the map reads the tiles in a folder of the app's files. */
export function storedTileTemplate(folder: string): string {
  return `${new Directory(Paths.document, folder).uri.replace(/\/$/, '')}/{z}/{x}/{y}.jpg`;
}
