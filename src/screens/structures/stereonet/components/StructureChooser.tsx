import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Sheet } from '@/components/controls/Sheet';
import { RecordList } from '@/components/records/RecordList';
import { StructureSymbol } from '@/components/records/StructureSymbol';
import { surveyed } from '@/geology/holes/holePath';
import { structureTitle } from '@/geology/structures/structureSummary';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { Structure } from '@/records/register';
import { lengthLabel } from '@/util/units';
import { countText } from '@/util/wording';

const MAX_WITHOUT_LIST = 8;

interface Props {
  choices: readonly Structure[];
  onPick: (structure: Structure) => void;
  onClose: () => void;
}

/** The structures under a finger, when there is more than one. */
export function StructureChooser({ choices, onPick, onClose }: Props): ReactElement {
  const project = useProject();
  const { lengthUnit, planeNotation } = useSettings();
  const few = choices.length <= MAX_WITHOUT_LIST;

  const row = (structure: Structure): ReactElement => {
    const hole = project.get('hole', structure.holeId);
    const place = hole
      ? `${hole.name} at ${lengthLabel(structure.depthM, lengthUnit)}`
      : project.get('point', structure.pointId)?.name;
    return (
      <ChoiceRow
        key={few ? structure.id : undefined}
        label={structureTitle(structure, hole && surveyed(hole, project), planeNotation)}
        detail={place}
        leading={<StructureSymbol type={structure.type} />}
        onPress={() => onPick(structure)}
      />
    );
  };

  return (
    <Sheet
      visible={choices.length > 0}
      title={`${countText(choices.length)} structures here`}
      onClose={onClose}
      scroll={few}
    >
      {few ? (
        choices.map(row)
      ) : (
        <RecordList items={choices} keyOf={({ id }) => id} renderItem={row} gap={0} />
      )}
    </Sheet>
  );
}
