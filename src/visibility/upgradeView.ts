// Format 1 listed the values that were off, and knew a marker only by its own fields. Its views are on
// disk and in archives, and must go on showing the same records.

/** The groups and filters whose answer has changed since: see `ownFieldsOnly` in view.ts. */
const READ_FURTHER_NOW = ['day', 'device', 'style', 'days', 'recentDays', 'text'];

export function readsFurtherNow(groupOrFilterKey: string): boolean {
  return READ_FURTHER_NOW.includes(groupOrFilterKey);
}

/** One kind's stored choices, in today's shape. They are checked afterwards. */
export function upgradedChoices(stored: unknown): unknown {
  const { hiddenValues, ...rest } = (stored ?? {}) as { hiddenValues?: object; filters?: object };
  if (!hiddenValues) return stored;
  const groups = Object.entries(hiddenValues).map(([key, values]) => [key, { mode: 'except', values }]);
  const differs = Object.keys({ ...hiddenValues, ...rest.filters }).some(readsFurtherNow);
  return { ...rest, groups: Object.fromEntries(groups), ...(differs && { ownFieldsOnly: true }) };
}
