import fs from 'node:fs';

import { MemoryFiles } from './memoryFiles';

/** A copy of a data folder under test/fixtures. */
export function fixtureFiles(name: string) {
  const root = `test/fixtures/${name}`;
  const files = new MemoryFiles();
  for (const path of fs.readdirSync(root, { recursive: true }) as string[])
    if (fs.statSync(`${root}/${path}`).isFile())
      files.contents.set(path.replaceAll('\\', '/'), fs.readFileSync(`${root}/${path}`));
  return files;
}
