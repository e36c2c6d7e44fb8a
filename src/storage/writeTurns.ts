import { Turns } from './turns';

/** The right to write one project's records. Only one holder has it: two would write over each other. */
export class WriteTurns {
  private readonly turns = new Turns();
  private background: Promise<void> | null = null;
  private ended = false;

  /** Each piece of work starts from the state that the one before it left. */
  take(work: () => Promise<void>): Promise<void> {
    if (this.ended) return Promise.reject(new Error('The project was closed. Open it and try again.'));
    return this.turns.take(work);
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
    await this.turns.done();
    await this.background;
  }

  /** Finishes the work that was taken, and refuses any more. */
  end(): Promise<void> {
    this.ended = true;
    return this.settled();
  }
}
