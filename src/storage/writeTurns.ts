/** The right to write one project's records. Only one holder has it: two would write over each other. */
export class WriteTurns {
  private last: Promise<unknown> = Promise.resolve();
  private background: Promise<void> | null = null;
  private ended = false;

  /** Each piece of work starts from the state that the one before it left. */
  take(work: () => Promise<void>): Promise<void> {
    if (this.ended) return Promise.reject(new Error('The project was closed. Open it and try again.'));
    const turn = this.last.then(work);
    this.last = turn.catch(() => undefined);
    return turn;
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
    await this.last;
    await this.background;
  }

  /** Finishes the work that was taken, and refuses any more. */
  end(): Promise<void> {
    this.ended = true;
    return this.settled();
  }
}
