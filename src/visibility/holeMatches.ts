// Where down a hole it has what the view asks for. An interval keeps its logged depths, even where the
// depth window cuts it, so that the window's edge is never taken for a contact.
import { codeLabel } from '@/geology/codes/codeLists';
import { downTheHole, type Interval, intervalLabel, isDeeper } from '@/geology/intervals/intervals';
import { rqdLabel } from '@/geology/intervals/runs/recovery';
import { type CodeField, ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { STRUCTURE_TYPE_LABELS } from '@/records/kinds/structure';
import type { Domain, Sample, Structure } from '@/records/register';
import { lengthLabel, type LengthUnit } from '@/util/units';

import { appliedFilters, filterOf } from './filters';
import { isOn, keepsToValues } from './groupChoice';
import { NO_VALUE } from './groups';
import type { MarkerLog } from './logs/markerLog';
import { TextSearch } from './logs/textSearch';
import { searchOfWholeLogs } from './markerSearch';
import type { ShownSet } from './shownSet';
import { rockTogether } from './together';

/** A structure's two depths are the same. */
export interface Match extends Interval {
  what: string;
}

type Finder = (log: MarkerLog, shownSet: ShownSet, unit: LengthUnit) => Match[];

/** None for a record without a depth. */
function at(record: Domain | Sample | Structure, what: string): Match[] {
  const [fromM, toM] =
    record.kind === 'structure' ? [record.depthM, record.depthM] : [record.fromM, record.toM];
  return fromM === null || toM === null ? [] : [{ what, fromM, toM }];
}

/** Switching a value off asks for nothing in particular, so only a group that keeps to some values names a match. */
const inDomains: Finder = (log, { choices, reach }) => {
  const rock = rockTogether('hole', choices);
  const asked = rock.conditions.filter(({ choice }) => keepsToValues(choice));
  if (asked.length === 0) return [];
  const nameOf = (key: string, value: string): string => {
    if (value === NO_VALUE) return `No ${key}`;
    return ROCK_CODE_FIELDS.some((field) => field === key)
      ? codeLabel(key as CodeField, value, reach.source.all('code'))
      : value;
  };
  return rock.matching(log.domains(reach)).flatMap((domain) => {
    const names = asked.flatMap(({ group, choice, valuesOf }) =>
      valuesOf(domain).flatMap((value) => (isOn(choice, value) ? nameOf(group.key, value) : [])),
    );
    return at(domain, names.join(' + '));
  });
};

const inRuns: Finder = (log, { choices, reach }, unit) =>
  appliedFilters('hole', choices).flatMap((key) => {
    const { runTestFor, runLabel } = filterOf(key);
    if (!runTestFor || !runLabel) return [];
    const setting = choices.filters[key];
    const what = runLabel(setting, unit);
    return log
      .runs(reach)
      .filter(runTestFor(setting))
      .map(({ fromM, toM }) => ({ what, fromM, toM }));
  });

/** The hole's row gives the RQD of the whole hole, which is not the one that was asked about. */
const asAverage: Finder = (log, { choices, reach }) => {
  const depths = log.depths(reach);
  if (!depths || !(choices.groups.rqdClass || choices.filters.weightedRqdPct)) return [];
  const runs = downTheHole(log.runs(reach).filter((run) => run.rqdPct !== null));
  if (runs.length === 0) return [];
  const what = `${rqdLabel(log.rqdPct(reach))}${reach.chosenRock ? ` in ${reach.chosenRock.label}` : ''},`;
  const fromM = Math.max(depths[0].fromM, runs[0].fromM);
  return [{ what, fromM, toM: Math.min(depths[depths.length - 1].toM, runs[runs.length - 1].toM) }];
};

const inStructures: Finder = (log, { choices: { groups }, reach }) =>
  groups.structureType && keepsToValues(groups.structureType)
    ? log
        .structures(reach)
        .flatMap((each) =>
          isOn(groups.structureType, each.type) ? at(each, STRUCTURE_TYPE_LABELS[each.type]) : [],
        )
    : [];

const inSamples: Finder = (log, { choices: { groups }, reach }) =>
  groups.sampleStatus && keepsToValues(groups.sampleStatus)
    ? log
        .samples(reach)
        .flatMap((each) => (isOn(groups.sampleStatus, each.status) ? at(each, `Samples ${each.status}`) : []))
    : [];

function foundBy(search: TextSearch, log: MarkerLog): Match[] {
  return (search.foundIn(log) ?? []).flatMap((record) => at(record, `“${search.query}”`));
}

const inText: Finder = (log, { choices: { filters, filtersPaused }, reach }) =>
  filters.text === undefined || filtersPaused ? [] : foundBy(new TextSearch(filters.text, reach), log);

/** Neighbours that say the same are one match. */
function joined(matches: readonly Match[]): Match[] {
  const result: Match[] = [];
  const lastOf = new Map<string, Match>();
  for (const match of downTheHole(matches)) {
    const last = lastOf.get(match.what);
    if (last && !isDeeper(match.fromM, last.toM)) last.toM = Math.max(last.toM, match.toM);
    else lastOf.set(match.what, result[result.push({ ...match }) - 1]);
  }
  return result;
}

/**
 * Down the hole: where a list's search finds its `query`, or else where the view's question is answered. The
 * view gives none for a hole that is hidden, or shown only by its pin.
 */
export function matchesIn(holeId: string, shownSet: ShownSet, unit: LengthUnit, query = ''): Match[] {
  const log = shownSet.logOf(holeId);
  if (!log) return [];
  const searched = query ? foundBy(searchOfWholeLogs(query, shownSet.reach.source), log) : [];
  if (searched.length > 0) return joined(searched);

  const { groups, filters } = shownSet.choices;
  const asks = Object.keys({ ...groups, ...filters }).length > 0;
  if (!asks || !shownSet.isShown(holeId) || shownSet.needsPin(holeId)) return [];
  const found = [inRuns, asAverage, inStructures, inSamples, inText].flatMap((find) =>
    find(log, shownSet, unit),
  );
  // "Faults in granite" is answered by the faults.
  const rock = shownSet.reach.chosenRock && found.length > 0 ? [] : inDomains(log, shownSet, unit);
  return joined([...rock, ...found]);
}

/** "Granite 112.00–140.50 m", "Fault at 87.20 m", "RQD under 25 at 177.00–184.50 m" */
export function matchLabel(match: Match, unit: LengthUnit): string {
  const { what, fromM, toM } = match;
  if (toM <= fromM) return `${what} at ${lengthLabel(fromM, unit)}`;
  // Two numbers side by side would read as one.
  return `${what} ${/\d$/.test(what) ? 'at ' : ''}${intervalLabel(match, unit)}`;
}
