// The visibility rules, written the slow and obvious way, over a plain list of records.
// Each has an id, a parent, a day, a device, and its fields. Depths are whole metres.
const CODE_KEYS = { lithology: 'extraLithology', mineralization: 'extraMineralization' };
const orNone = (values) => (values.length > 0 ? values : ['']);
const codesOf = (rock, key) => orNone(rock[key] ? [rock[key], ...rock[CODE_KEYS[key]]] : []);
const isOn = (choice, value) => !choice || (choice.mode === 'except') !== choice.values.includes(value);
const wantedBy = (choice) => (choice?.mode === 'all' ? choice.values : []);
const meets = (choice, values) =>
  values.some((value) => isOn(choice, value)) && wantedBy(choice).every((value) => values.includes(value));

export function naiveMarker(marker, records, choices, today) {
  const { groups } = choices;
  const filters = choices.filtersPaused ? {} : choices.filters;
  const window = marker.kind === 'hole' && filters.depthWindowM;
  const [topM, bottomM] = window ? [window.min ?? 0, window.max ?? Infinity] : [-Infinity, Infinity];
  const below = (parent) =>
    records.filter((record) => record.parent === parent.id).flatMap((child) => [child, ...below(child)]);
  const under = below(marker);
  const sharedM = ({ fromM, toM }) => Math.min(toM, bottomM) - Math.max(fromM, topM);
  const inWindow = (record) =>
    !window ||
    (record.kind === 'structure' ? record.depthM >= topM && record.depthM <= bottomM : sharedM(record) > 0);
  const [domains, runs, structures, samples] = ['domain', 'run', 'structure', 'sample'].map((kind) =>
    under.filter((record) => record.kind === kind && inWindow(record)),
  );
  const rocks = marker.kind === 'point' ? [marker] : domains.length > 0 ? domains : [{}];
  const work = [marker, ...under];
  const sum = (weigh) => runs.reduce((total, run) => total + weigh(run), 0);
  const rqdPct = Math.round((10 * sum((run) => run.givenRqdPct * sharedM(run))) / sum(sharedM)) / 10;
  const classes = { excellent: 90, good: 75, fair: 50, poor: 25, veryPoor: 0 };

  const values = {
    lithology: rocks.flatMap((rock) => codesOf(rock, 'lithology')),
    mineralization: rocks.flatMap((rock) => codesOf(rock, 'mineralization')),
    structureType: orNone(structures.map(({ type }) => type)),
    sampleStatus: orNone(samples.map(({ status }) => status)),
    day: work.map(({ day }) => day),
    device: work.map(({ device }) => device),
    ...(marker.kind === 'hole' && {
      rqdClass: [Object.keys(classes).find((name) => rqdPct >= classes[name]) ?? ''],
    }),
  };

  const goodRocks = rocks.filter(
    (rock) =>
      meets(groups.mineralization, codesOf(rock, 'mineralization')) &&
      codesOf(rock, 'lithology').some((code) => isOn(groups.lithology, code)),
  );
  const goodWork = work.filter(
    ({ day, device }) =>
      isOn(groups.day, day) && isOn(groups.device, device) && (!filters.recentDays || day === today),
  );
  const given = (key, passes) => filters[key] === undefined || passes(filters[key]);
  const forHoles = (key, passes) => marker.kind === 'point' || given(key, passes);
  const passes = [
    ...Object.keys(values).map((key) => meets(groups[key], values[key])),
    meets(
      groups.lithology,
      goodRocks.flatMap((rock) => codesOf(rock, 'lithology')),
    ),
    meets(
      groups.day,
      goodWork.map(({ day }) => day),
    ),
    meets(
      groups.device,
      goodWork.map(({ device }) => device),
    ),
    given('maxAccuracyM', (most) => marker.accuracyM !== null && marker.accuracyM <= most),
    given('hasPhotos', (wanted) => under.some(({ kind }) => kind === 'media') === wanted),
    given('text', (word) =>
      [marker, ...domains, ...structures, ...samples].some(
        (each) => (each.description ?? each.notes) === word,
      ),
    ),
    forHoles(
      'depthWindowM',
      () => topM === 0 || under.some((record) => (record.toM ?? record.depthM) > topM),
    ),
    forHoles('anyRunBelowPct', (limit) => runs.some((run) => run.givenRqdPct < limit)),
    forHoles('anyRunAbovePerM', (limit) =>
      runs.some((run) => run.fractureCount / (run.toM - run.fromM) > limit),
    ),
  ].every(Boolean);
  const shown =
    choices.pinnedIds.includes(marker.id) || (choices.on && passes && !choices.hiddenIds.includes(marker.id));
  return { id: marker.id, values, shown };
}
