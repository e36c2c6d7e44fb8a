// Why each record is hidden. Its reasons are the bits of one number, and 0 is none.
import type { LengthUnit } from '@/util/units';

import {
  appliedFilters,
  depthWindowText,
  FILTER_KEYS,
  filterOf,
  followedBy,
  type PlaceAndDay,
} from './filters';
import { choiceText, isOn, keepsToValues, meets, valuesText } from './groupChoice';
import { type Group, GROUPS, NO_VALUE } from './groups';
import type { MarkerLog, Reach } from './logs/markerLog';
import type { MarkerIndex } from './markerIndex';
import { chosenRockOf, rockTogether, workTogether } from './together';
import { type Choices, type FilterKey, MARKER_KIND_LABELS } from './view';

export const OWN_EYE = 1;
const MASTER = 2;
const ROCK_APART = 4;
const WORK_APART = 8;
const filterBit = (key: FilterKey): number => 16 << FILTER_KEYS.indexOf(key);
const groupBit = (place: number): number => 16 << (FILTER_KEYS.length + place);

export function hidingReasons(
  index: MarkerIndex,
  choices: Choices,
  reach: Reach,
  placeAndDay: PlaceAndDay,
): Int32Array {
  const { kind } = index;
  const total = index.markers.length;
  const reasons = new Int32Array(total).fill(choices.on ? 0 : MASTER);
  const markFailing = (
    bit: number,
    inputs: readonly unknown[],
    makeTest: () => (log: MarkerLog) => boolean,
  ): void => {
    const passing = index.passing(`reason ${bit}`, reach, inputs, makeTest);
    for (let place = 0; place < total; place++) if (!passing[place]) reasons[place] |= bit;
  };

  GROUPS[kind].forEach((group, groupPlace) => {
    const choice = choices.groups[group.key];
    if (!choice) return;
    const { lists, listOf } = index.membershipOf(group, reach);
    const bits = lists.map((values) => (meets(choice, values) ? 0 : groupBit(groupPlace)));
    for (let place = 0; place < total; place++) reasons[place] |= bits[listOf[place]];
  });

  for (const key of appliedFilters(kind, choices)) {
    const setting = choices.filters[key];
    markFailing(filterBit(key), [setting, followedBy(key, placeAndDay)], () =>
      filterOf(key).testFor(setting, { ...reach, ...placeAndDay }),
    );
  }

  const rock = rockTogether(kind, choices);
  if (kind === 'hole' && rock.addsToSingleChoices) {
    const inputs = rock.conditions.flatMap(({ group, choice }) => [group, choice]);
    markFailing(ROCK_APART, inputs, () => (log) => rock.holdsIn(log.rock(reach)));
  }
  const work = workTogether(kind, choices, placeAndDay);
  if (work.addsToSingleChoices) {
    const { groups, filters, filtersPaused } = choices;
    const inputs = [
      groups.day,
      groups.device,
      filters.days,
      filters.recentDays,
      filtersPaused,
      placeAndDay.today,
    ];
    markFailing(WORK_APART, inputs, () => (log) => work.holdsIn(log.work(reach)));
  }

  for (const place of index.placesOf(choices.hiddenIds)) reasons[place] |= OWN_EYE;
  return reasons;
}

/** "Lithology GRT", "RQD class Excellent (only Poor)", "Drillholes off" */
export function reasonTexts(
  bits: number,
  log: MarkerLog,
  choices: Choices,
  reach: Reach,
  unit: LengthUnit,
): string[] {
  const { kind } = log.marker;
  const { source, window, chosenRock } = reach;
  const inWindow = window ? ` ${depthWindowText(choices.filters.depthWindowM!, unit)}` : '';
  const where = chosenRock ? ` in ${chosenRock.label}${inWindow}` : inWindow;

  const groupReason = (group: Group): string => {
    const choice = choices.groups[group.key];
    const values = group
      .valuesOf(log, reach)
      .filter((value) => keepsToValues(choice) || !isOn(choice, value))
      .filter((value, place) => value !== NO_VALUE || place === 0);
    const there = group.valuesOfRock ? inWindow : where;
    const has = `${group.title} ${valuesText(group, values, ', ', source)}${group.followsWindow ? there : ''}`;
    if (!keepsToValues(choice)) return has;
    if (choice.values.length === 0) return `${has} (all off)`;
    return `${has} (${choice.mode === 'all' ? 'needs' : 'only'} ${choiceText(group, choice, source)})`;
  };
  const filterReason = (key: FilterKey): string => {
    const { describe, followsWindow } = filterOf(key);
    return `Filter: ${describe(choices.filters[key], unit)}${followsWindow ? where : ''}`;
  };

  const single = [
    ...GROUPS[kind].filter((_, place) => bits & groupBit(place)).map(groupReason),
    ...FILTER_KEYS.filter((key) => bits & filterBit(key)).map(filterReason),
  ];
  // Values that lie apart are worth a mention only when the record has them all.
  const apart = [
    bits & ROCK_APART && `No one domain${inWindow} has ${chosenRockOf(choices, source)?.label}`,
    bits & WORK_APART && 'No work on the chosen days by the chosen devices',
  ];
  return [
    bits & OWN_EYE && 'Its own eye',
    ...(single.length > 0 ? single : apart),
    bits & MASTER && `${MARKER_KIND_LABELS[kind]} off`,
  ].filter((text) => text !== 0) as string[];
}
