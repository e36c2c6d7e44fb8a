import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Detail } from '@/components/controls/Detail';
import { FieldRow } from '@/components/controls/FieldRow';
import { Panel } from '@/components/controls/Panel';
import type { HoleSummary } from '@/geology/holes/holeSummary';
import { frequencyLabel } from '@/geology/intervals/runs/fractures';
import { percentLabel, rqdLabel } from '@/geology/intervals/runs/recovery';
import { lengthLabel, type LengthUnit } from '@/util/units';

import { RqdClassChart } from './RqdClassChart';

export function SummaryPanel({ summary, unit }: { summary: HoleSummary; unit: LengthUnit }): ReactElement {
  const { loggedM, tcrPct, scrPct, rqdPct, withoutRqdM, fracturesPerM } = summary;
  return (
    <Panel
      title="Summary"
      summary={`${lengthLabel(loggedM, unit)} · TCR ${percentLabel(tcrPct)} · ${rqdLabel(rqdPct)}`}
    >
      <FieldRow>
        <Detail large label="TCR" value={percentLabel(tcrPct)} />
        <Detail large label="SCR" value={percentLabel(scrPct)} />
        <Detail large label="RQD" value={percentLabel(rqdPct)} />
      </FieldRow>
      <AppText variant="meta" tone="label">
        Percentages, weighted by run length.
        {withoutRqdM > 0 && ` ${lengthLabel(withoutRqdM, unit)} with no RQD is left out.`}
      </AppText>
      {fracturesPerM !== null && (
        <Detail label="Fracture frequency" value={frequencyLabel(fracturesPerM, unit)} />
      )}
      {rqdPct !== null && <RqdClassChart metresByClass={summary.metresByClass} unit={unit} />}
    </Panel>
  );
}
