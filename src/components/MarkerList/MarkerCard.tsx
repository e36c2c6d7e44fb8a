import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';

import { useDisputeText } from '@/components/DisputeFlag';
import { EyeAction } from '@/components/EyeAction';
import { MarkerSymbol } from '@/components/MarkerSymbol';
import { type CardFact, RecordCard } from '@/components/RecordCard';
import { useSettings } from '@/hooks/useSettings';
import { useSight } from '@/hooks/useSight';
import { reasonLine } from '@/visibility/outcome';
import type { Marker } from '@/visibility/view';

import { OtherSides } from './OtherSides';

export interface Selection {
  /** Null until a long press starts a selection. */
  ids: ReadonlySet<string> | null;
  toggle: (id: string) => void;
}

export const SelectionContext = createContext<Selection>({ ids: null, toggle: () => undefined });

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
  const { lengthUnit } = useSettings();
  const sight = useSight(kind);
  const dispute = useDisputeText(id);
  const hidden = !sight.isShown(id);
  const reason = reasonLine(sight, id, lengthUnit);

  // The reason takes the place of the plain facts, so that the next row's eye stays under the thumb.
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
        title={marker.name}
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
      {dispute && <OtherSides id={id} />}
    </>
  );
}
