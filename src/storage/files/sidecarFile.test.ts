import { z } from 'zod';

import { withFlippedBit } from '@test/support/damage';
import { MemoryFiles } from '@test/support/memoryFiles';

import { SidecarFile } from './sidecarFile';

const noteIn = (files) => new SidecarFile(files, 'p/note', z.string());

test('a write cut at every byte leaves the value before it', async () => {
  const base = new MemoryFiles();
  const note = noteIn(base);
  await note.write('first');
  await note.write('second');
  let written = false;
  for (let budget = 0; !written; budget++) {
    const files = Object.assign(base.copy(), { budget });
    const next = noteIn(files);
    await next.read();
    written = await next.write('thïrd').then(
      () => true,
      () => false,
    );
    expect(await noteIn(files.copy()).read()).toBe(written ? 'thïrd' : 'second');
  }
});

test('a burst of values is one write, of the last', async () => {
  const files = new MemoryFiles();
  const note = noteIn(files);
  await Promise.all(['2', '2.', '2.7'].map((text) => note.write(text)));
  expect(files.writesOpened).toBe(1);
  expect(await noteIn(files).read()).toBe('2.7');
});

test('a flipped bit gives the value as it was written, or the one before it', async () => {
  const base = new MemoryFiles();
  const note = noteIn(base);
  await note.write('first');
  await note.write('second');
  const newest = base.contents.get('p/note.a.json');
  for (let bit = 0; bit < newest.length * 8; bit++) {
    const files = base.copy();
    files.contents.set('p/note.a.json', withFlippedBit(newest, bit));
    expect(['first', 'second']).toContain(await noteIn(files).read());
  }
});

test('a value of the wrong shape reads as nothing', async () => {
  const files = new MemoryFiles();
  await new SidecarFile(files, 'p/note', z.number()).write(5);
  expect(await noteIn(files).read()).toBeNull();
});
