/** Those who are told of a change. `subscribe` keeps its identity, as React's store hooks need. */
export class Listeners<News = void> {
  private readonly all = new Set<(news: News) => void>();

  /** Returns the function that stops listening. */
  readonly subscribe = (listener: (news: News) => void): (() => void) => {
    this.all.add(listener);
    return () => this.all.delete(listener);
  };

  tell(news: News): void {
    this.all.forEach((listener) => listener(news));
  }
}
