import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Detail } from '@/components/Detail';
import { FieldRow } from '@/components/FieldRow';
import { Panel } from '@/components/Panel';
import type { HoleSummary } from '@/geology/holeSummary';
import { percentLabel, rqdLabel } from '@/geology/recovery';
import { lengthLabel, type LengthUnit } from '@/geology/units';

import { RqdClassChart } from './RqdClassChart';

export function SummaryPanel({ summary, unit }: { summary: HoleSummary; unit: LengthUnit }): ReactElement {
  const { loggedM, tcrPct, scrPct, rqdPct, withoutRqdM } = summary;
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
      {rqdPct !== null && <RqdClassChart metresByClass={summary.metresByClass} unit={unit} />}
    </Panel>
  );
}
