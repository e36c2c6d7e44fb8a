import type { Fix } from '@/coordinates/fix';
import { withVertices } from '@/geology/tracks/trackLength';
import { blankTrack, takesFix } from '@/geology/tracks/trackRules';
import { type TrackFields } from '@/records/kinds/track';
import { failureText } from '@/storage/files/failure';
import { logVertex, saveTrack } from '@/storage/journal/trackLog';
import type { OpenProject } from '@/storage/project/openProject';
import { Listeners } from '@/util/listeners';
import { TaskQueue } from '@/util/taskQueue';

export interface Recording {
  project: OpenProject;
  id: string;
  /** Holds only vertices that are on disk. */
  track: TrackFields;
  /** Why the last vertex could not be written. */
  failure: string | null;
}

/** Records one track at a time. Its operations are queued, so no vertex is lost to a stop or a double tap. */
export class TrackRecorder {
  private recording: Recording | null = null;
  private readonly queue = new TaskQueue();
  private readonly listeners = new Listeners();

  readonly current = (): Recording | null => this.recording;

  readonly subscribe = this.listeners.subscribe;

  /** False if a track is being recorded already. Nothing is stored before the first vertex. */
  start(project: OpenProject): Promise<boolean> {
    return this.queued(async (recording) => {
      if (recording) return false;
      this.show({ project, id: project.newId(), track: blankTrack(project.author.now()), failure: null });
      return true;
    });
  }

  offer(fix: Fix, thresholdM: number): Promise<void> {
    return this.queued(async (recording) => {
      if (!recording || !takesFix(recording.track.vertices.last, fix, thresholdM)) return;
      const { project, id, track } = recording;
      try {
        await logVertex(project, id, fix);
        // After the vertex, so that no kill leaves a record with an empty log.
        if (track.vertices.count === 0) await saveTrack(project, id, track);
        this.show({ ...recording, track: withVertices(track, [fix]), failure: null });
      } catch (cause) {
        this.show({ ...recording, failure: failureText(cause) });
      }
    });
  }

  /** Brings the record up to date for an export. Recording goes on. */
  checkpoint(): Promise<void> {
    return this.queued(async (recording) => {
      if (recording?.track.vertices.last) await saveTrack(recording.project, recording.id, recording.track);
    });
  }

  /** Recording ends even if the save fails: the log then stays, and is read when the project next opens. */
  stop(): Promise<TrackFields | null> {
    return this.queued(async (recording) => {
      if (!recording) return null;
      const track = { ...recording.track, endedAt: recording.project.author.now().toISOString() };
      try {
        if (track.vertices.last) await saveTrack(recording.project, recording.id, track);
      } finally {
        this.show(null);
      }
      return track;
    });
  }

  private show(recording: Recording | null): void {
    this.recording = recording;
    this.listeners.tell();
  }

  private queued<T>(step: (recording: Recording | null) => Promise<T>): Promise<T> {
    return this.queue.run(() => step(this.recording));
  }
}
