/** Runs work one piece at a time, in the order given. A piece that fails does not hold up the next. */
export class TaskQueue {
  private last: Promise<unknown> = Promise.resolve();

  run<T>(work: () => Promise<T>): Promise<T> {
    const task = this.last.then(work);
    this.last = task.catch(() => undefined);
    return task;
  }

  /** Resolves when all that has been queued so far is over. */
  done(): Promise<unknown> {
    return this.last;
  }
}
