// While a track is recorded, each vertex is one line appended to `recording/<track id>.jsonl`.
// The track's record takes them over in one version when it ends, and only then does the log go.
import type { Fix } from '@/coordinates/fix';
import { withVertices } from '@/geology/tracks/trackLength';
import { blankTrack } from '@/geology/tracks/trackRules';
import { type TrackFields, vertexSchema } from '@/records/kinds/track';
import { unpackVertices } from '@/records/packedVertices';
import { fieldsOf } from '@/records/register';

import { checkedLine, readLines } from '../files/checkedLines';
import { writeChunks } from '../files/fileStore';
import type { OpenProject } from '../project/openProject';
import { lossAmong } from './damageReport';

const logFolder = (project: OpenProject): string => `${project.folder}/recording`;
const logPath = (project: OpenProject, trackId: string): string => `${logFolder(project)}/${trackId}.jsonl`;

export async function logVertex(project: OpenProject, trackId: string, vertex: Fix): Promise<void> {
  const line = await checkedLine(project.files, JSON.stringify(vertex));
  return writeChunks(project.files, logPath(project, trackId), 'append', (write) => write(line));
}

/** Keeps the name that the record has now, which may have changed since the start. */
export async function saveTrack(project: OpenProject, trackId: string, track: TrackFields): Promise<void> {
  const name = project.get('track', trackId)?.name ?? track.name;
  await project.save('track', trackId, { ...track, name });
  // A log that stays behind is cleared when the project next opens.
  if (track.endedAt) await project.files.remove(logPath(project, trackId)).catch(() => undefined);
}

/** Ends each track that a kill cut short at its last vertex, and gives their names. */
export async function recoverTracks(project: OpenProject): Promise<string[]> {
  const names: string[] = [];
  for (const file of await project.files.list(logFolder(project))) {
    const trackId = file.replace(/\.jsonl$/, '');
    const lines = await readLines<Partial<Fix>>(project.files, logPath(project, trackId));
    const vertices = lines.flatMap((line) => vertexSchema.safeParse(line).data ?? []);
    const stored = project.everLogged('track').find(({ id }) => id === trackId);
    if (stored ? stored.endedAt !== null : vertices.length === 0) {
      await project.files.remove(logPath(project, trackId));
      continue;
    }
    // Damage may have taken the record.
    const begun = stored ? fieldsOf(stored) : blankTrack(new Date(vertices[0].timeMs));
    if (lines.length === 0 || lines.includes(null)) {
      const startMs = Date.parse(begun.startedAt);
      const timesMs = lines.length > 0 ? lines.map((line) => line && (line.timeMs ?? startMs)) : [null];
      project.damage.add(lossAmong([startMs, ...timesMs], project.author.now()));
      await project.damage.save();
    }
    // An export has put the earlier vertices in the record, and a power cut may have taken some from the log.
    const held = new Set(unpackVertices(begun.vertices).map(({ timeMs }) => timeMs));
    const track = withVertices(
      begun,
      vertices.filter(({ timeMs }) => !held.has(Math.trunc(timeMs))),
    );
    const endedAt = new Date(track.vertices.last?.timeMs ?? track.startedAt).toISOString();
    await saveTrack(project, trackId, { ...track, endedAt });
    names.push(track.name);
  }
  return names;
}
