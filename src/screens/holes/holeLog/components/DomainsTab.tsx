import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { DisputeFlag } from '@/components/records/DisputeFlag';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { codeLabel } from '@/geology/codes/codeLists';
import { domainRqd } from '@/geology/intervals/domains/domainRqd';
import {
  downTheHole,
  intervalFaultLabel,
  intervalFaults,
  intervalLabel,
} from '@/geology/intervals/intervals';
import { rqdLabel } from '@/geology/intervals/runs/recovery';
import { useChildren, useProject, useProjectRevision, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { CodeField } from '@/records/kinds/code';
import { codesOf } from '@/records/kinds/rockCodes';
import type { Domain } from '@/records/register';

export function DomainsTab({ holeId }: { holeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const project = useProject();
  const revision = useProjectRevision();
  const { lengthUnit: unit } = useSettings();
  const totalDepthM = useRecord('hole', holeId)?.totalDepthM ?? null;
  const logged = useChildren('domain', holeId);
  const domains = useMemo(() => downTheHole(logged), [logged]);
  const faults = useMemo(() => intervalFaults(logged, totalDepthM), [logged, totalDepthM]);

  function card(domain: Domain): ReactElement {
    const { rqdPct, typed } = domainRqd(domain, project.childrenOf('run', holeId));
    const rock = codesOf(domain, 'lithology').map((code) =>
      codeLabel('lithology', code, project.all('code')),
    );
    const codes = (field: CodeField, icon: CardFact['icon']): CardFact[] =>
      codesOf(domain, field).length > 0 ? [{ icon, text: codesOf(domain, field).join(', ') }] : [];
    const grades = [domain.strength, domain.weathering].filter(Boolean).join(', ');
    return (
      <RecordCard
        title={intervalLabel(domain, unit)}
        subtitle={[rock.join(', '), domain.description].filter(Boolean).join('. ')}
        facts={[
          {
            icon: typed ? 'create-outline' : 'stats-chart-outline',
            text: rqdLabel(rqdPct) + (typed ? ', typed' : ''),
          },
          ...(grades ? [{ icon: 'hammer-outline', text: grades } as const] : []),
          ...codes('alteration', 'water-outline'),
          ...codes('mineralization', 'diamond-outline'),
          ...(faults.get(domain) ?? []).map((fault): CardFact => ({
            icon: 'warning-outline',
            tone: 'warning',
            text: intervalFaultLabel(fault, unit),
          })),
        ]}
        onPress={() => navigation.navigate('DomainEditor', { holeId, domainId: domain.id })}
      >
        <DisputeFlag id={domain.id} />
      </RecordCard>
    );
  }

  return (
    <>
      <RecordList
        items={domains}
        extraData={revision}
        keyOf={(domain) => domain.id}
        renderItem={card}
        empty={
          <EmptyState
            icon="hammer-outline"
            message="No domains yet. Tap + to describe a length of similar rock."
          />
        }
      />
      <AddButton label="New domain" onPress={() => navigation.navigate('DomainEditor', { holeId })} />
    </>
  );
}
