import sameContent from 'fast-deep-equal';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Chip } from '@/components/controls/Chip';
import { FieldRow } from '@/components/controls/FieldRow';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Segmented } from '@/components/form/Segmented';
import { useProject } from '@/hooks/project/useProject';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import { PRESENCE_FILTERS, type TypedFilterKey } from '@/visibility/filterForm';
import { keepsToValues } from '@/visibility/groupChoice';
import { DEVICE_GROUP } from '@/visibility/groups';
import type { ShownSet } from '@/visibility/shownSet';
import { chosenRockOf } from '@/visibility/together';
import type { Filters, MarkerKind } from '@/visibility/view';

import { SheetForm } from './SheetForm';
import { SheetTool } from './SheetTool';
import { TypedFilter } from './TypedFilter';

/** Row by row, with what each kind is most often filtered by first. */
const TYPED_ROWS: Record<MarkerKind, TypedFilterKey[][]> = {
  point: [['text'], ['days'], ['withinM', 'maxAccuracyM']],
  hole: [
    ['depthWindowM'],
    ['anyRunBelowPct', 'anyRunAbovePerM'],
    ['text'],
    ['weightedRqdPct'],
    ['totalDepthM'],
    ['days'],
    ['withinM', 'maxAccuracyM'],
  ],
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

export function FiltersSection({ shownSet: { kind, choices, reach } }: { shownSet: ShownSet }): ReactElement {
  const change = useChangeVisibility();
  const { filters, filtersPaused } = choices;
  const inUse = Object.keys(filters);
  const set = (patch: Filters): void => change({ type: 'filters', kind, patch });
  const { deviceId } = useProject().author;
  const mine = sameContent(choices.groups.device?.values, [deviceId]) && keepsToValues(choices.groups.device);
  const group = DEVICE_GROUP;
  const rock = chosenRockOf(choices, reach.source);
  return (
    <SheetForm>
      <View style={styles.top}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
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
          <Chip
            label="By me"
            selected={mine}
            onPress={() =>
              change(
                mine
                  ? { type: 'wholeGroup', kind, group, on: true }
                  : { type: 'onlyValue', kind, group, value: deviceId },
              )
            }
          />
        </ScrollView>
        <SheetTool
          icon={filtersPaused ? 'play' : 'pause'}
          word={filtersPaused ? 'Resume' : 'Pause'}
          name={filtersPaused ? 'Resume filters' : 'Pause filters'}
          disabled={inUse.length === 0}
          onPress={() => change({ type: 'pauseFilters', kind, paused: !filtersPaused })}
        />
      </View>
      {TYPED_ROWS[kind].map((keys) => (
        <Fragment key={keys[0]}>
          <FieldRow>
            {keys.map((key) => (
              <TypedFilter key={key} kind={kind} filter={key} />
            ))}
          </FieldRow>
          {keys.includes('anyRunBelowPct') && (
            <SwitchRow
              label="Only in the chosen rock"
              detail={
                rock
                  ? `Runs, structures and samples in ${rock.label}`
                  : 'First choose a lithology or another code under Groups'
              }
              value={!!filters.inChosenRock}
              disabled={!rock && !filters.inChosenRock}
              onChange={(on) => set({ inChosenRock: on || undefined })}
            />
          )}
        </Fragment>
      ))}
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

const styles = StyleSheet.create({ top: { flexDirection: 'row', marginRight: -6 }, chips: { gap: 6 } });
