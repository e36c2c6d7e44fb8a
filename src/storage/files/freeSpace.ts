/** Refuses work that cannot fit, before any of it is written. */
export function checkFreeSpace(neededBytes: number, freeBytes: number): void {
  if (neededBytes <= freeBytes) return;
  const shortMb = Math.ceil((neededBytes - freeBytes) / 1e6);
  throw new Error(`The storage is too full for this. Free at least ${shortMb} MB and try again.`);
}
