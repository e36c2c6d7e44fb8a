/** A browser asks by itself when a watch starts, and reports a refusal to that watch. */
export async function hasLocationAccess(_mayAsk: boolean): Promise<boolean> {
  return true;
}
