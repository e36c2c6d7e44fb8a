import fc from 'fast-check';

import { blankMedia } from '@/records/kinds/media';
import { fieldsOf, KINDS } from '@/records/register';
import { sidesOf } from '@/records/versions';
import { purgeDeleted } from '@/storage/project/purge';
import { cloned, exported, merged, versionsOf } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject, reopened } from '@test/support/projects';

import { disputesOf } from '../archive/review';
import { combining, combiningAllWithoutClash, differencesOf, keeping, keepingAll } from './resolutions';

const EDITED_FIELDS = {
  point: ['description', 'lithology', 'weathering'],
  hole: ['dipDeg', 'totalDepthM', 'elevM'],
  run: ['recoveredM', 'solidM', 'fractureCount'],
  media: ['capturedAt', 'capturedAt', 'capturedAt'],
};
const ACTIONS = [
  ...['edit', 'edit', 'edit', 'edit', 'add', 'delete', 'delete', 'restore', 'purge', 'export'],
  ...['merge', 'merge', 'merge', 'mergeOld', 'keep', 'keepBoth', 'combine', 'combineAll'],
];

const records = (project) => Object.keys(EDITED_FIELDS).flatMap((kind) => project.all(kind));
const byId = (list) => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
const pick = (list, place) => byId(list)[place % list.length];
const json = (version) => JSON.stringify(Object.entries(fieldsOf(version)).sort());

/** All that a user can see of each record: every side, and its flag. */
const shown = (project) =>
  byId(records(project)).map(({ kind, id }) => ({
    id,
    dispute: project.disputeOf(id),
    sides: sidesOf(project.headsOf(kind, id))
      .map(([side]) => json(side))
      .sort(),
  }));

async function team() {
  // Counted ids, so that a failure can be replayed.
  let count = 0;
  const a = await memoryProject();
  await a.save('point', 'p', pointFields());
  await a.save('hole', 'h', holeFields());
  await a.save('run', 'r', runFields('h', 0, 3));
  await a.save('media', 'm', blankMedia('r', 'sketch', ''));
  const devices = [a, await cloned(a, 'tablet-2', () => new Date('2001-01-01')), await cloned(a, 'phone-3')];
  for (const { author } of devices) author.newId = () => String(++count).padStart(16, '0');
  return devices;
}

async function act(devices, archives, [action, who, which, how], turn) {
  const device = devices[who];
  const record = pick(records(device), which);
  const disputed = pick(disputesOf(device), which);
  const heads = disputed && device.headsOf(disputed.kind, disputed.id);
  const sides = heads && sidesOf(heads);
  const keepArchive = async (from) => archives[archives.push(await exported(from)) - 1];

  if (action === 'edit' && record) {
    const value = record.kind === 'point' || record.kind === 'media' ? `edit ${turn}` : turn + 1;
    await device.save(record.kind, record.id, {
      ...fieldsOf(record),
      [EDITED_FIELDS[record.kind][how]]: value,
    });
  }
  if (action === 'add' && record?.kind === 'hole')
    await device.save('run', `r${turn}`, runFields(record.id, turn, turn + 1));
  else if (action === 'add' && record && record.kind !== 'media')
    await device.save('media', `m${turn}`, blankMedia(record.id, 'sketch', ''));
  if (action === 'delete' && record) await device.remove(record.id);
  if (action === 'restore') await device.restore(pick(device.deletedRecords(), which)?.id ?? '');
  if (action === 'export' || action === 'purge') await keepArchive(device);
  if (action === 'purge') await purgeDeleted(device);
  if (action === 'merge') await merged(await keepArchive(devices[how]), device);
  if (action === 'mergeOld' && archives.length > 0) await merged(archives[which % archives.length], device);
  if (action === 'keep' && disputed) await device.resolve([keeping(sides[how % sides.length][0], heads)]);
  if (action === 'keepBoth' && disputed) await device.resolve(keepingAll(device, heads));
  if (action === 'combine' && disputed) {
    const picks = differencesOf(heads).flatMap(({ name, clash }) =>
      clash ? [[name, how % sides.length]] : [],
    );
    await device.resolve([combining(heads, Object.fromEntries(picks))]);
  }
  if (action === 'combineAll') await device.resolve(combiningAllWithoutClash(device));
}

/** Each device takes every archive so far and the others' latest, in an order of its own. Then once more. */
async function exchange(devices, archives, orders) {
  for (const older of [archives, []]) {
    const all = [...older];
    for (const device of devices) all.push(await exported(device));
    for (const [place, device] of devices.entries()) {
      const rank = (index) => orders[(index * 3 + place) % orders.length];
      for (const index of [...all.keys()].sort((a, b) => rank(a) - rank(b))) await merged(all[index], device);
    }
  }
}

async function expectAlike(devices) {
  const [first] = devices;
  for (const device of [...devices, await reopened(devices[1])]) {
    expect(versionsOf(device)).toEqual(versionsOf(first));
    expect(shown(device)).toEqual(shown(first));
    for (const record of records(device)) {
      if (record.kind === 'run' || record.kind === 'media')
        expect(device.parentOf(record)?.deleted).toBe(false);
      if (device.disputeOf(record.id) !== 'conflict')
        expect(json(record)).toBe(json(first.get(record.kind, record.id)));
    }
  }
  // Deleted records too: whoever still holds a version's content holds the same.
  const contents = new Map();
  for (const head of devices.flatMap((device) => device.allHeads()).filter(({ purged }) => !purged)) {
    const key = `${head.id} ${head.version}`;
    expect([key, json(head)]).toEqual([key, contents.get(key) ?? json(head)]);
    contents.set(key, json(head));
  }
}

const step = fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2), fc.nat(11), fc.nat(2));
const orders = fc.array(fc.nat(99), { minLength: 17, maxLength: 17 });
const RUNS = { numRuns: Number(process.env.PROPERTY_RUNS ?? 60) };

test('three devices that work at random, then exchange in any order, hold the same content', async () => {
  const play = async (steps, order) => {
    const [devices, archives] = [await team(), []];
    const written = devices[0].allHeads();
    devices.forEach((device) => device.subscribe((versions) => written.push(...versions)));
    for (const [turn, each] of steps.entries()) await act(devices, archives, each, turn);
    await exchange(devices, archives, order);
    await expectAlike(devices);

    // No version is dropped unless another replaces it.
    const replaced = new Set(
      written.flatMap(({ id, replaces }) => replaces.map((version) => `${id} ${version}`)),
    );
    const keys = new Set(written.map(({ id, version }) => `${id} ${version}`));
    expect(versionsOf(devices[0])).toEqual([...keys].filter((key) => !replaced.has(key)).sort());

    // The same choice on every device settles what is left.
    for (const device of devices)
      await device.resolve(
        disputesOf(device).flatMap(({ kind, id }) => keepingAll(device, device.headsOf(kind, id))),
      );
    const count = records(devices[0]).length;
    await exchange(devices, [], order);
    await expectAlike(devices);
    expect([devices[2].index.disputed(), records(devices[2]).length]).toEqual([[], count]);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), orders, play), RUNS);
}, 600_000);

test('where each device edits a field of its own, combining at any time loses no edit', async () => {
  const play = async (steps, order) => {
    const [devices, archives] = [await team(), []];
    const expected = {};
    for (const [turn, [action, who, which, how]] of steps.entries()) {
      const device = devices[who];
      if (action === 'edit') {
        const change = { [EDITED_FIELDS.point[who]]: `edit ${turn}` };
        Object.assign(expected, change);
        await device.save('point', 'p', { ...fieldsOf(device.get('point', 'p')), ...change });
      } else if (action === 'undoneDelete') {
        await device.remove('p');
        await device.restore('p');
      } else await act(devices, archives, [action, who, which, how], turn);
    }
    await exchange(devices, archives, order);
    await devices[1].resolve(combiningAllWithoutClash(devices[1]));
    await exchange(devices, [], order);
    for (const device of devices) {
      expect(KINDS.flatMap((kind) => device.all(kind)).filter(({ id }) => device.disputeOf(id))).toEqual([]);
      expect(device.get('point', 'p')).toMatchObject(expected);
    }
  };
  const actions = fc.constantFrom('edit', 'edit', 'merge', 'merge', 'mergeOld', 'combineAll', 'undoneDelete');
  const steps = fc.array(fc.tuple(actions, fc.nat(2), fc.nat(11), fc.nat(2)), { maxLength: 25, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, orders, play), RUNS);
}, 600_000);
