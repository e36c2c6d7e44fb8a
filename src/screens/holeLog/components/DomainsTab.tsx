import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/AddButton';
import { DisputeFlag } from '@/components/DisputeFlag';
import { EmptyState } from '@/components/EmptyState';
import { type CardFact, RecordCard } from '@/components/RecordCard';
import { RecordList } from '@/components/RecordList';
import { codeLabel } from '@/geology/codeLists';
import { domainRqd } from '@/geology/domain';
import { downTheHole, intervalFaultLabel, intervalFaults, intervalLabel } from '@/geology/intervals';
import type { Domain } from '@/geology/records';
import { rqdLabel } from '@/geology/recovery';
import { useChildren, useProject, useProjectRevision, useRecord } from '@/hooks/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';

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
    const rock = domain.lithology && codeLabel('lithology', domain.lithology, project.all('code'));
    const grades = [domain.strength, domain.weathering].filter(Boolean).join(', ');
    return (
      <RecordCard
        title={intervalLabel(domain, unit)}
        subtitle={[rock, domain.description].filter(Boolean).join('. ')}
        facts={[
          {
            icon: typed ? 'create-outline' : 'stats-chart-outline',
            text: rqdLabel(rqdPct) + (typed ? ', typed' : ''),
          },
          ...(grades ? [{ icon: 'hammer-outline', text: grades } as const] : []),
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
