import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { Detail } from '@/components/controls/Detail';
import { EmptyState } from '@/components/controls/EmptyState';
import { RecordList } from '@/components/records/RecordList';
import { toeLabel, toeOffset } from '@/geology/holes/holeGeometry';
import { byDepth, surveyFlags } from '@/geology/holes/survey/surveyFlags';
import { useChildren, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { editorOpener } from '@/navigation/recordEditors';
import { useAppNavigation } from '@/navigation/routes';
import type { Hole, SurveyStation } from '@/records/register';

import { StationColumns, StationRow } from './StationRow';

/** The collar leads the stations, unless one at 0 m replaces it. */
function surveyRows(hole: Hole, stations: readonly SurveyStation[]): (Hole | SurveyStation)[] {
  const withCollar = stations.length > 0 && !stations.some(({ depthM }) => depthM === 0);
  return [...(withCollar ? [hole] : []), ...byDepth(stations)];
}

/** A hole's survey stations, down the hole. It fills a tab of the log. */
export function SurveyTab({ holeId }: { holeId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { lengthUnit: unit } = useSettings();
  const hole = useRecord('hole', holeId);
  const stations = useChildren('surveyStation', holeId);
  const survey = useMemo(
    () =>
      hole && {
        rows: surveyRows(hole, stations),
        flags: surveyFlags(stations, hole, unit),
        toe: toeOffset(hole, stations),
      },
    [hole, stations, unit],
  );
  if (!survey) return null;
  const { rows, flags, toe } = survey;

  return (
    <>
      <RecordList
        items={rows}
        extraData={flags}
        keyOf={({ id }) => id}
        gap={2}
        renderItem={(record) => (
          <StationRow
            record={record}
            flags={record.kind === 'hole' ? [] : flags.get(record)}
            unit={unit}
            onPress={editorOpener(navigation, record)!}
          />
        )}
        header={
          rows.length === 0 ? null : (
            <>
              {toe && <Detail label="Toe, from the collar" value={toeLabel(toe, unit)} />}
              <StationColumns unit={unit} />
            </>
          )
        }
        empty={
          <EmptyState
            icon="navigate-outline"
            message="No survey yet, so planes rest on the collar’s direction alone. Tap + to type a station, or import them under Tables in the menu."
          />
        }
      />
      <AddButton label="New station" onPress={() => navigation.navigate('StationEditor', { holeId })} />
    </>
  );
}
