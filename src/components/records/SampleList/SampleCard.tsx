import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DisputeFlag } from '@/components/records/DisputeFlag';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { sampleFlags } from '@/geology/samples/sampleChecks';
import { samplePlace } from '@/geology/samples/sampleText';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { SAMPLE_TYPE_LABELS } from '@/records/kinds/sample';
import type { Sample } from '@/records/register';
import { capitalised } from '@/util/wording';

const STATUS_ICONS = {
  collected: 'bag-outline',
  dispatched: 'send-outline',
  resulted: 'checkmark-done',
} as const;

export function SampleCard({ sample }: { sample: Sample }): ReactElement {
  const navigation = useNavigation();
  const project = useProject();
  const { lengthUnit: unit } = useSettings();
  // Its flags depend on its hole, its link and the other samples.
  useProjectRevision();
  return (
    <RecordCard
      title={sample.name}
      subtitle={samplePlace(sample, project, unit)}
      facts={[
        { icon: 'pricetag-outline', text: SAMPLE_TYPE_LABELS[sample.type] },
        { icon: STATUS_ICONS[sample.status], text: capitalised(sample.status) },
        ...(sample.lab ? [{ icon: 'flask-outline', text: sample.lab } as const] : []),
        ...sampleFlags(sample, project, unit).map((text): CardFact => ({
          icon: 'warning-outline',
          tone: 'warning',
          text,
        })),
      ]}
      onPress={() => navigation.navigate('SampleEditor', { sampleId: sample.id })}
    >
      <DisputeFlag id={sample.id} />
    </RecordCard>
  );
}
