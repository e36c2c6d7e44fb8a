import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { MAP_GLYPHS } from '@/assets/map';
import { MAP_FONT } from '@/mapping/artwork';

/** Mapbox reads glyphs only by an address pattern, so the bundled files are copied to names that fit one. */
export async function unpackGlyphs(): Promise<string> {
  const folder = new Directory(Paths.cache, 'glyphs');
  folder.create({ idempotent: true });
  for (const [range, module] of Object.entries(MAP_GLYPHS)) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    await new File(localUri!).copy(new File(folder, `${MAP_FONT}-${range}.pbf`), { overwrite: true });
  }
  return `${folder.uri.replace(/\/$/, '')}/{fontstack}-{range}.pbf`;
}
