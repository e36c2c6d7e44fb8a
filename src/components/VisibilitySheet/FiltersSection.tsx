import sameContent from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipRow } from '@/components/Chip';
import { FieldRow } from '@/components/FieldRow';
import { Segmented } from '@/components/Segmented';
import { retryGps } from '@/device/location';
import { useGps } from '@/hooks/useGps';
import { useChangeVisibility } from '@/hooks/useSight';
import { lastDays, PRESENCE_FILTERS, type TypedFilterKey } from '@/visibility/filterForm';
import { type Sight, usesDistance } from '@/visibility/sight';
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

export function FiltersSection({ sight: { kind, choices, here } }: { sight: Sight }): ReactElement {
  const change = useChangeVisibility();
  const [openedMs] = useState(Date.now);
  const { filters, filtersPaused } = choices;
  const set = (patch: Filters): void => change({ type: 'filters', kind, patch });
  return (
    <SheetForm>
      <ChipRow>
        {PERIODS.map(({ label, days }) => {
          const selected = sameContent(filters.days, lastDays(days, openedMs));
          return (
            <Chip
              key={label}
              label={label}
              selected={selected}
              onPress={() => set({ days: selected ? undefined : lastDays(days, Date.now()) })}
            />
          );
        })}
        {Object.keys(filters).length > 0 && (
          <Chip
            icon={filtersPaused ? 'play' : 'pause'}
            label={filtersPaused ? 'Resume' : 'Pause'}
            accessibleName={filtersPaused ? 'Resume filters' : 'Pause filters'}
            onPress={() => change({ type: 'pauseFilters', kind, paused: !filtersPaused })}
          />
        )}
      </ChipRow>
      {filtersPaused && <Banner icon="pause-circle" message="These filters are paused, and hide nothing." />}
      {FIRST_FIELDS[kind].map((key) => (
        <TypedFilter key={key} kind={kind} filter={key} />
      ))}
      <FieldRow>
        <TypedFilter kind={kind} filter="withinM" />
        <TypedFilter kind={kind} filter="maxAccuracyM" />
      </FieldRow>
      {usesDistance(choices) && !here && <WaitingForFix />}
      {PRESENCE_FILTERS.map(({ key, label }) => (
        <Segmented
          key={key}
          label={label}
          options={PRESENCE}
          value={filters[key]}
          onChange={(wanted) => set({ [key]: wanted })}
        />
      ))}
    </SheetForm>
  );
}

function WaitingForFix(): ReactElement {
  const { problem } = useGps();
  const advice = { denied: " Allow location in the phone's settings.", unavailable: ' Is location on?' };
  return (
    <Banner
      kind="warning"
      message={`The distance filter is waiting for a GPS fix, and hides nothing yet.${problem ? advice[problem] : ''}`}
      action={problem ? { label: 'Try again', onPress: retryGps } : undefined}
    />
  );
}
