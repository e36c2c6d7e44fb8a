import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';

import { MarkerSymbol } from '@/components/records/MarkerSymbol';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { EyeAction } from '@/components/visibility/EyeAction';
import { HoleMatches } from '@/components/visibility/HoleMatches';
import { useDisputeText, useDistinctName } from '@/hooks/project/useDispute';
import { useSettings } from '@/hooks/useSettings';
import { useShownSet } from '@/hooks/visibility/useShownSet';
import { reasonLine } from '@/visibility/outcome';
import type { Marker } from '@/visibility/view';

import { ConflictingVersions } from './ConflictingVersions';

export interface Selection {
  /** Null until a long press starts a selection. */
  ids: ReadonlySet<string> | null;
  toggle: (id: string) => void;
}

export const SelectionContext = createContext<Selection>({ ids: null, toggle: () => undefined });

export const QueryContext = createContext('');

interface Props extends Pick<
  ComponentProps<typeof RecordCard>,
  'subtitle' | 'facts' | 'status' | 'children'
> {
  marker: Marker;
  onOpen: () => void;
}

/** A point's or hole's row in a MarkerList. */
export function MarkerCard({ marker, onOpen, facts = [], ...card }: Props): ReactElement {
  const { id, kind } = marker;
  const { ids: selectedIds, toggle } = useContext(SelectionContext);
  const query = useContext(QueryContext);
  const { lengthUnit } = useSettings();
  const shownSet = useShownSet(kind);
  const dispute = useDisputeText(id);
  const name = useDistinctName(marker);
  const hidden = !shownSet.isShown(id);
  const reason = reasonLine(shownSet, id, lengthUnit);

  // The reason replaces the facts line, so that the row keeps its height and the next row does not move.
  const shownFacts: readonly CardFact[] = reason
    ? [
        { icon: hidden ? undefined : 'pin', text: reason, tone: hidden ? 'warning' : 'sheetText' },
        ...facts.filter((fact) => fact.tone),
      ]
    : facts;
  return (
    <>
      <RecordCard
        {...card}
        title={name}
        facts={
          dispute
            ? [...shownFacts, { icon: 'git-compare-outline', tone: 'warning', text: dispute }]
            : shownFacts
        }
        dimmed={hidden}
        selected={selectedIds?.has(id)}
        leading={<MarkerSymbol styleId={marker.styleId} kind={kind} hollow={hidden} />}
        trailing={!selectedIds && <EyeAction marker={marker} captioned />}
        onPress={selectedIds ? () => toggle(id) : onOpen}
        onLongPress={() => toggle(id)}
      />
      {kind === 'hole' && <HoleMatches key={id} holeId={id} query={query} underCard />}
      {dispute && <ConflictingVersions id={id} />}
    </>
  );
}
