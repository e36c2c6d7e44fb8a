// Writes the fixtures of today's format: a device with every kind of record and every side file, and its
// archive. It carries on the day's work of the format 1 device, and stores all of it again.
import fs from 'node:fs';

import { z } from 'zod';

import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import { blankTrack } from '@/geology/tracks/trackRules';
import { regionFolder, regionSchema } from '@/mapping/imagery/region';
import { unpackVertices } from '@/records/packedVertices';
import { fieldsOf, KINDS, RECORD_SCHEMAS } from '@/records/register';
import { settingsSchema } from '@/state/settings';
import { PROJECT_SLICES } from '@/state/store';
import type { FileStore } from '@/storage/files/fileStore';
import { FORMAT_VERSION } from '@/storage/files/format';
import { SidecarFile } from '@/storage/files/sidecarFile';
import { logVertex, recoverTracks, saveTrack } from '@/storage/journal/trackLog';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import type { Change } from '@/storage/project/author';
import { noteExport } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';
import { ProjectLibrary } from '@/storage/project/projectLibrary';

import { desktopLibrary } from './support/desktop';

/** Raise it with each release of a new format: a released format's fixtures are never written again. */
const RELEASED_FORMAT = 2;
/** Enough for the journal to shorten a record's history. */
const EDITS = 12;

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

async function addEveryKind(project: OpenProject): Promise<void> {
  const file = await addProjectFile(project, bytesSource(Buffer.from('Synthetic')), 'bin');
  const track = fieldsOf(project.all('track')[0]);
  for (const kind of KINDS.filter((each) => each !== 'project' && each !== 'device')) {
    const schema = RECORD_SCHEMAS[kind];
    const fields = kind === 'track' ? track : schema.parse(exampleOf(z.toJSONSchema(schema), kind, file));
    await project.saveAll([
      { kind, id: kind, fields } as Change,
      { kind, id: `deleted-${kind}`, fields } as Change,
    ]);
    await project.remove(`deleted-${kind}`);
  }
  for (let edit = 1; edit <= EDITS; edit++)
    await project.save('track', 'track', { ...track, name: `Edit ${edit}` });
}

async function storeAgain(files: FileStore, stem: string, schema: z.ZodType): Promise<void> {
  const file = new SidecarFile(files, stem, schema);
  const value = await file.read();
  await file.remove();
  await file.write(value);
}

async function main(fixtures: string): Promise<void> {
  if (FORMAT_VERSION <= RELEASED_FORMAT) throw new Error(`Format ${FORMAT_VERSION} is released.`);
  const root = `${fixtures}/format-${FORMAT_VERSION}`;
  fs.rmSync(root, { recursive: true, force: true });
  fs.cpSync(`${fixtures}/format-1-in-use`, root, { recursive: true });
  const { deviceId, lastProjectId, settings } = JSON.parse(
    fs.readFileSync(`${root}/preferences.json`, 'utf8'),
  );
  const preferences = { deviceId, lastProjectId, settings: settingsSchema.parse(settings) };
  fs.writeFileSync(`${root}/preferences.json`, `${JSON.stringify(preferences)}\n`);

  // A minute passes at each look at the clock, so the generations of format 1 are outlived and go.
  let timeMs = Date.parse('2026-03-03T01:00:00Z');
  const { files, author } = desktopLibrary(root);
  const library = new ProjectLibrary(files, { ...author, deviceId, now: () => new Date((timeMs += 60_000)) });
  const project = await library.open(lastProjectId);
  await project.settled();
  await recoverTracks(project);
  await addEveryKind(project);
  for (const [name, { schema }] of Object.entries(PROJECT_SLICES))
    await storeAgain(files, `${project.folder}/${name}`, schema);
  await storeAgain(files, `${regionFolder('region-1')}/region`, regionSchema);

  const vertices = unpackVertices(project.all('track')[0].vertices);
  await saveTrack(project, 'recording', blankTrack(new Date(vertices[0].timeMs)));
  for (const vertex of vertices) await logVertex(project, 'recording', vertex);

  const { parts, versions } = await writeProjectArchive(project, 'full');
  for (const name of ['exported', 'summary'])
    await new SidecarFile(files, `${project.folder}/${name}`, z.unknown()).remove();
  await noteExport(project, 'full', versions);
  fs.renameSync(`${root}/${parts[0].path}`, `${root}/archive.zip`);
  await files.remove('outbox');
  await library.close(project.id);
}

void main(process.argv[2]);
