import { TaskQueue } from '@/util/taskQueue';

/** The right to write one project's records. Only one holder has it: two would write over each other. */
export class WriteQueue {
  private readonly queue = new TaskQueue();
  private background: Promise<void> | null = null;
  private ended = false;

  /** Each piece of work starts from the state that the one before it left. */
  run(work: () => Promise<void>): Promise<void> {
    if (this.ended) return Promise.reject(new Error('The project was closed. Open it and try again.'));
    return this.queue.run(work);
  }

  /** Work that saves need not wait for, and whose failure is ignored. Does nothing while other such work runs. */
  startBackground(work: () => Promise<void>): void {
    this.background ??= work()
      .catch(() => undefined)
      .finally(() => (this.background = null));
  }

  async backgroundDone(): Promise<void> {
    await this.background;
  }

  async settled(): Promise<void> {
    await this.queue.done();
    await this.background;
  }

  /** Finishes the work that was queued, and refuses any more. */
  end(): Promise<void> {
    this.ended = true;
    return this.settled();
  }
}
