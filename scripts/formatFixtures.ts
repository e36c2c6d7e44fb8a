// Writes a synthetic project with every kind of record, and its archive, as the fixtures of this format.
// Run it once for each format: a released format's fixtures are never written again.
import fs from 'node:fs';

import { z } from 'zod';

import { DEMO_PROJECT } from '@/demo/demoProject';
import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import { KINDS, RECORD_SCHEMAS } from '@/records/register';
import { FORMAT_VERSION } from '@/storage/files/format';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import type { Change } from '@/storage/project/author';

import { desktopLibrary } from './support/desktop';

type Shape = z.core.JSONSchema.JSONSchema;

/** A value of the right shape. Each record's id is its kind, which is how `holeId` finds the hole. */
function exampleOf(shape: Shape, key: string, file: string): unknown {
  const inner = (part: unknown, name = key): unknown => exampleOf(part as Shape, name, file);
  const choices = shape.anyOf ?? shape.oneOf;
  if (key === 'file') return file;
  if (key === 'pointId') return null;
  if (choices) return inner(choices[0]);
  if (Array.isArray(shape.type)) return inner({ ...shape, type: shape.type[0] });
  if (shape.enum || shape.const !== undefined) return shape.const ?? shape.enum?.[0];
  if (shape.type === 'object')
    return Object.fromEntries(
      Object.entries(shape.properties ?? {}).map(([name, part]) => [name, inner(part, name)]),
    );
  if (shape.type === 'array')
    return (shape.prefixItems ?? Array(shape.minItems ?? 1).fill(shape.items)).map((part) => inner(part));
  if (shape.type === 'boolean') return false;
  if (shape.type !== 'string') return key === 'toM' ? 2 : 1;
  if (shape.format) return shape.format === 'date' ? '2026-01-01' : '2026-01-01T00:00:00.000Z';
  if (/color/i.test(key)) return '#336699';
  return key.endsWith('Id') ? key.replace('owner', 'point').slice(0, -2) : 'Synthetic кварц';
}

async function main(): Promise<void> {
  const root = `${process.argv[2]}/format-${FORMAT_VERSION}`;
  if (fs.existsSync(root)) throw new Error(`${root} exists already.`);
  const project = await desktopLibrary(root).create(DEMO_PROJECT);
  const file = await addProjectFile(project, bytesSource(Buffer.from('Synthetic')), 'bin');
  for (const kind of KINDS.filter((each) => each !== 'project' && each !== 'device')) {
    const schema = RECORD_SCHEMAS[kind];
    const fields = schema.parse(exampleOf(z.toJSONSchema(schema), kind, file));
    await project.saveAll([
      { kind, id: kind, fields } as Change,
      { kind, id: `deleted-${kind}`, fields } as Change,
    ]);
    await project.remove(`deleted-${kind}`);
  }
  const { parts } = await writeProjectArchive(project, 'full');
  fs.renameSync(`${root}/${parts[0].path}`, `${root}/archive.zip`);
  fs.rmSync(`${root}/outbox`, { recursive: true });
}

void main();
