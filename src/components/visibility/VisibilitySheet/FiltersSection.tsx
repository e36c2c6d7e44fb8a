import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { FieldRow } from '@/components/controls/FieldRow';
import { Segmented } from '@/components/form/Segmented';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import { PRESENCE_FILTERS, type TypedFilterKey } from '@/visibility/filterForm';
import type { ShownSet } from '@/visibility/shownSet';
import type { Filters, MarkerKind } from '@/visibility/view';

import { SheetForm } from './SheetForm';
import { TypedFilter } from './TypedFilter';

/** Above the distances: what each kind is most often filtered by. */
const FIRST_FIELDS: Record<MarkerKind, TypedFilterKey[]> = {
  point: ['text', 'days'],
  hole: ['anyRunBelowPct', 'weightedRqdPct', 'totalDepthM', 'text', 'days'],
};

const PERIODS = [
  { label: 'Today', days: 1 },
  { label: 'Last 7 days', days: 7 },
];

const PRESENCE = [
  { value: undefined, label: 'Any' },
  { value: true, label: 'With' },
  { value: false, label: 'Without' },
];

export function FiltersSection({ shownSet: { kind, choices } }: { shownSet: ShownSet }): ReactElement {
  const change = useChangeVisibility();
  const { filters, filtersPaused } = choices;
  const inUse = Object.keys(filters);
  const set = (patch: Filters): void => change({ type: 'filters', kind, patch });
  return (
    <SheetForm>
      <ChipRow>
        {PERIODS.map(({ label, days }) => {
          const selected = filters.recentDays === days;
          return (
            <Chip
              key={label}
              label={label}
              selected={selected}
              onPress={() => set({ recentDays: selected ? undefined : days })}
            />
          );
        })}
        {inUse.length > 0 && (
          <Chip
            icon={filtersPaused ? 'play' : 'pause'}
            label={filtersPaused ? 'Resume' : 'Pause'}
            accessibleName={filtersPaused ? 'Resume filters' : 'Pause filters'}
            onPress={() => change({ type: 'pauseFilters', kind, paused: !filtersPaused })}
          />
        )}
      </ChipRow>
      {FIRST_FIELDS[kind].map((key) => (
        <TypedFilter key={key} kind={kind} filter={key} />
      ))}
      <FieldRow>
        <TypedFilter kind={kind} filter="withinM" />
        <TypedFilter kind={kind} filter="maxAccuracyM" />
      </FieldRow>
      {PRESENCE_FILTERS.map(({ key, label }) => (
        <Segmented
          key={key}
          label={label}
          options={PRESENCE}
          value={filters[key]}
          onChange={(wanted) => set({ [key]: wanted })}
        />
      ))}
      <ActionButton
        kind="secondary"
        label="Clear filters"
        disabled={inUse.length === 0}
        onPress={() => set(Object.fromEntries(inUse.map((key) => [key, undefined])))}
      />
    </SheetForm>
  );
}
