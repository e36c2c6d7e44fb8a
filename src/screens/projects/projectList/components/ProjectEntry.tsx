import type { ReactElement } from 'react';

import { IconAction } from '@/components/controls/IconAction';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { systemLabel } from '@/coordinates/system';
import type { ProjectListing } from '@/storage/project/projectLibrary';
import { counted, momentLabel } from '@/util/wording';

interface Props {
  entry: ProjectListing;
  onOpen: () => void;
  onOptions: () => void;
}

export function nameOf({ id, summary }: ProjectListing): string {
  return summary?.settings.name ?? `Project ${id.slice(0, 8)}`;
}

function factsOf(entry: ProjectListing): CardFact[] {
  if (entry.problem !== null) return [{ icon: 'alert-circle', tone: 'error', text: entry.problem }];
  const { pointCount, holeCount, lastEditAt, settings, unexportedCount } = entry.summary;
  const facts: CardFact[] = [
    { icon: 'location-outline', text: counted(pointCount, 'point') },
    { icon: 'arrow-down-circle-outline', text: counted(holeCount, 'hole') },
    { icon: 'calendar-outline', text: momentLabel(lastEditAt) },
  ];
  if (unexportedCount > 0)
    facts.push({
      icon: 'share-outline',
      tone: 'warning',
      text: `${counted(unexportedCount, 'change')} not exported`,
    });
  if (settings.synthetic) facts.push({ icon: 'flask-outline', tone: 'warning', text: 'Synthetic data' });
  return facts;
}

export function ProjectEntry({ entry, onOpen, onOptions }: Props): ReactElement {
  return (
    <RecordCard
      title={nameOf(entry)}
      subtitle={entry.summary ? systemLabel(entry.summary.settings) : undefined}
      facts={factsOf(entry)}
      onPress={onOpen}
      onLongPress={onOptions}
      trailing={
        <IconAction icon="ellipsis-vertical" label={`Options for ${nameOf(entry)}`} onPress={onOptions} />
      }
    />
  );
}
