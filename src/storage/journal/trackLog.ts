// While a track is recorded, each vertex is one line appended to `recording/<track id>.jsonl`.
// The track's record takes them over in one version when it ends, and only then does the log go.
import type { Fix } from '@/coordinates/fix';
import { withVertices } from '@/geology/tracks/trackRules';
import { type TrackFields, vertexSchema } from '@/records/kinds/track';
import { fieldsOf } from '@/records/register';

import { writeChunks } from '../files/fileStore';
import { FORMAT_VERSION, NewerFormatError, parseJsonOrNull } from '../files/format';
import type { OpenProject } from '../project/openProject';

const logFolder = (project: OpenProject): string => `${project.folder}/recording`;
const logPath = (project: OpenProject, trackId: string): string => `${logFolder(project)}/${trackId}.jsonl`;

/** A line starts with its line end, so one that was cut cannot spoil the next. */
function appendLine(project: OpenProject, trackId: string, value: unknown): Promise<void> {
  const line = `\n${JSON.stringify(value)}`;
  return writeChunks(project.files, logPath(project, trackId), 'append', (write) => write(line));
}

export async function beginTrack(project: OpenProject, trackId: string, track: TrackFields): Promise<void> {
  await appendLine(project, trackId, { format: FORMAT_VERSION });
  await project.save('track', trackId, track);
}

export function logVertex(project: OpenProject, trackId: string, vertex: Fix): Promise<void> {
  return appendLine(project, trackId, vertex);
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
    const lines = (await project.files.readText(logPath(project, trackId))).split('\n').map(parseJsonOrNull);
    const format = (lines[1] as { format?: number } | null)?.format ?? FORMAT_VERSION;
    if (format > FORMAT_VERSION) throw new NewerFormatError(format);
    const vertices = lines.flatMap((line) => vertexSchema.safeParse(line).data ?? []);
    const stored = project.everLogged('track').find(({ id }) => id === trackId);
    if (stored && stored.endedAt === null) {
      // An export has put the earlier vertices in the record, and a power cut may have taken some from the log.
      const held = new Set(stored.vertices.map(({ timeMs }) => timeMs));
      const track = withVertices(
        fieldsOf(stored),
        vertices.filter(({ timeMs }) => !held.has(timeMs)),
      );
      const endedAt = new Date(track.vertices.at(-1)?.timeMs ?? stored.startedAt).toISOString();
      await saveTrack(project, trackId, { ...track, endedAt });
      names.push(stored.name);
    } else if (stored || vertices.length === 0) {
      await project.files.remove(logPath(project, trackId));
    }
  }
  return names;
}
