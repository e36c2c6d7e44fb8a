import { type ReactElement, type Ref, useMemo, useState } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { WordAction } from '@/components/controls/WordAction';
import type { StructureSeries } from '@/components/records/StructureFields';
import { StructureCard } from '@/components/records/StructureList/StructureCard';
import { holdsDepth, type Interval } from '@/geology/intervals/intervals';
import { inLogOrder } from '@/geology/structures/structureSummary';
import { useChildren } from '@/hooks/project/useProject';
import { editorOpener } from '@/navigation/recordEditors';
import { useAppNavigation } from '@/navigation/routes';
import { countText } from '@/util/wording';

import { StructureEntryFields } from './StructureEntryFields';

/** A half-typed depth can span the whole hole, and these cards are not virtualised. */
const MOST_LISTED = 30;

interface Props {
  holeId: string;
  run: Interval;
  entry: StructureSeries;
  depthRef: Ref<TextInput>;
}

/** The structures at a run's depths, under the fields that add one. */
export function RunStructures({ holeId, run, entry, depthRef }: Props): ReactElement {
  const navigation = useAppNavigation();
  const inHole = useChildren('structure', holeId);
  const { fromM, toM } = run;
  const structures = useMemo(
    () => inLogOrder(inHole.filter(({ depthM }) => depthM !== null && holdsDepth({ fromM, toM }, depthM))),
    [inHole, fromM, toM],
  );
  const [adding, setAdding] = useState(entry.unsaved);
  // A failed write brings a structure back, even into fields that were closed meanwhile.
  if (entry.unsaved && !adding) setAdding(true);

  function close(): void {
    entry.clear();
    setAdding(false);
  }

  const closeLabel = entry.unsaved ? 'Discard' : 'Close';
  return (
    <>
      <SectionTitle
        title={structures.length > 0 ? `Structures (${countText(structures.length)})` : 'Structures'}
        trailing={
          adding ? (
            <WordAction label={closeLabel} accessibleName={`${closeLabel} new structure`} onPress={close} />
          ) : (
            <WordAction
              icon="add"
              label="Add"
              accessibleName="Add structure"
              onPress={() => setAdding(true)}
            />
          )
        }
      />
      {adding && <StructureEntryFields entry={entry} run={run} ref={depthRef} />}
      {!adding && structures.length === 0 && <AppText tone="hint">None logged at these depths.</AppText>}
      {structures.slice(0, MOST_LISTED).map((structure) => (
        <StructureCard
          key={structure.id}
          structure={structure}
          onPress={editorOpener(navigation, structure)!}
        />
      ))}
      {structures.length > MOST_LISTED && (
        <AppText tone="hint">The rest are in the log, under Structures.</AppText>
      )}
    </>
  );
}
