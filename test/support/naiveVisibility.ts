// The visibility rules, written the slow and obvious way, over a plain list of records.
// Each has an id, a parent, a day, a device, and its fields. Depths are whole metres, so a hole is judged metre by metre.
const METRES = [0, 1, 2, 3, 4, 5, 6];
const EXTRA = {
  lithology: 'extraLithology',
  mineralization: 'extraMineralization',
  alteration: 'extraAlteration',
};
const ROCK_KEYS = [...Object.keys(EXTRA), 'weathering', 'strength'];
const IN_ONE_DOMAIN = ['mineralization', 'alteration'];
const RQD_FROM = { excellent: 90, good: 75, fair: 50, poor: 25, veryPoor: 0 };

const orNone = (values) => (values.length > 0 ? values : ['']);
const codesOf = (rock, key) => orNone(rock[key] ? [rock[key], ...(rock[EXTRA[key]] ?? [])] : []);
const isOn = (choice, value) =>
  !choice || ['except', 'without'].includes(choice.mode) !== choice.values.includes(value);
const wantedBy = (choice) => (choice?.mode === 'all' ? choice.values : []);
const anyOn = (choice, values) => values.some((value) => isOn(choice, value));
const meets = (choice, values) =>
  anyOn(choice, values) &&
  !(choice?.mode === 'without' && choice.values.some((value) => values.includes(value))) &&
  wantedBy(choice).every((value) => values.includes(value));
const covers = ({ fromM, toM }, metre) => fromM <= metre && metre < toM;
const inRange = (value, { min, max }) => (min === null || value >= min) && (max === null || value <= max);
const wordsIn = (record) => [
  record.description ?? record.notes,
  record.kind === 'structure' && record.type,
  codesOf(record, 'lithology').includes('GRT') && 'granite',
];

export function naiveMarker(marker, records, choices, today) {
  const { groups } = choices;
  const isHole = marker.kind === 'hole';
  const filters = choices.filtersPaused ? {} : choices.filters;
  const below = (parent) =>
    records.filter((record) => record.parent === parent.id).flatMap((child) => [child, ...below(child)]);
  const under = below(marker);
  const isChosen = (rock) =>
    ROCK_KEYS.every((key) => (IN_ONE_DOMAIN.includes(key) ? meets : anyOn)(groups[key], codesOf(rock, key)));

  const [topM, bottomM] = [filters.depthWindowM?.min ?? 0, filters.depthWindowM?.max ?? Infinity];
  let metres = METRES.filter((metre) => metre >= topM && metre < bottomM);
  const sharedM = (interval) => metres.filter((metre) => covers(interval, metre)).length;
  const counts = (record) =>
    !isHole ||
    (record.kind === 'structure'
      ? metres.includes(record.depthM) || metres.includes(record.depthM - 1)
      : sharedM(record) > 0);
  const counted = (kind) => under.filter((record) => record.kind === kind && counts(record));
  const domains = counted('domain');
  if (filters.inChosenRock && ROCK_KEYS.some((key) => groups[key]))
    metres = metres.filter((metre) => domains.some((domain) => isChosen(domain) && covers(domain, metre)));
  const [runs, structures, samples] = ['run', 'structure', 'sample'].map(counted);

  const rocks = !isHole ? [marker] : domains.length > 0 ? domains : [{}];
  const work = [marker, ...under];
  const sum = (weigh) => runs.reduce((total, run) => total + weigh(run), 0);
  const rqdPct = Math.round((10 * sum((run) => run.givenRqdPct * sharedM(run))) / sum(sharedM)) / 10;
  const rockKeys = ROCK_KEYS.filter((key) => isHole || key !== 'strength');
  const values = {
    ...Object.fromEntries(rockKeys.map((key) => [key, rocks.flatMap((rock) => codesOf(rock, key))])),
    structureType: orNone(structures.map(({ type }) => type)),
    sampleStatus: orNone(samples.map(({ status }) => status)),
    day: work.map(({ day }) => day),
    device: work.map(({ device }) => device),
    ...(isHole && { rqdClass: [Object.keys(RQD_FROM).find((name) => rqdPct >= RQD_FROM[name]) ?? ''] }),
  };

  const given = (key, passes) => filters[key] === undefined || passes(filters[key]);
  const forHoles = (key, passes) => !isHole || given(key, passes);
  const isOnDays = ({ day }) =>
    given('recentDays', () => day === today) && given('days', (days) => inRange(day, days));
  const singly = [
    ...Object.keys(values).map((key) => meets(groups[key], values[key])),
    work.some(isOnDays),
    given('maxAccuracyM', (most) => marker.accuracyM !== null && marker.accuracyM <= most),
    given('hasPhotos', (wanted) => under.some(({ kind }) => kind === 'media') === wanted),
    given('hasStructures', (wanted) => structures.length > 0 === wanted),
    given('hasSamples', (wanted) => samples.length > 0 === wanted),
    given('text', (text) =>
      [marker, ...counted('domain'), ...structures, ...samples].some((record) =>
        text.split(' ').every((word) => [marker, record].flatMap(wordsIn).includes(word)),
      ),
    ),
    forHoles(
      'depthWindowM',
      () => topM === 0 || under.some((record) => (record.toM ?? record.depthM) > topM),
    ),
    forHoles('weightedRqdPct', (range) => inRange(rqdPct, range)),
    forHoles('anyRunBelowPct', (limit) => runs.some((run) => run.givenRqdPct < limit)),
    forHoles('anyRunAbovePerM', (limit) =>
      runs.some((run) => run.fractureCount / (run.toM - run.fromM) > limit),
    ),
  ];

  const chosenWork = work.filter(
    (each) => isOn(groups.day, each.day) && isOn(groups.device, each.device) && isOnDays(each),
  );
  const together = [
    ROCK_KEYS.every((key) =>
      meets(
        groups[key],
        rocks.filter(isChosen).flatMap((rock) => codesOf(rock, key)),
      ),
    ),
    ['day', 'device'].every((key) =>
      meets(
        groups[key],
        chosenWork.map((each) => each[key]),
      ),
    ),
  ];

  const tests = [
    choices.on,
    !choices.hiddenIds.includes(marker.id),
    ...(singly.every(Boolean) ? together : singly),
  ];
  const reasonCount = tests.filter((passed) => !passed).length;
  const shown = reasonCount === 0 || choices.pinnedIds.includes(marker.id);
  return { id: marker.id, values, shown, reasonCount, structures };
}
