import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { structureColours } from '@/assets/theme';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { StructureSymbol } from '@/components/records/StructureSymbol';
import type { PlotStyle, StereonetSelection } from '@/geology/structures/stereonetPlot';
import { STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES, type StructureType } from '@/records/kinds/structure';
import { countText } from '@/util/wording';

import { TRACE_DASHES } from '../netPaths';

interface Props {
  counts: StereonetSelection['countsByType'];
  plotStyle: PlotStyle;
  hiddenTypes: readonly StructureType[];
  onChange: (hiddenTypes: StructureType[]) => void;
}

function TraceSample({ type }: { type: StructureType }): ReactElement {
  return (
    <Svg width={36} height={20} viewBox="0 0 252 140" aria-hidden>
      <Path
        d="M0 70H252"
        stroke={structureColours[type]}
        strokeWidth={16}
        strokeDasharray={TRACE_DASHES[type]}
      />
    </Svg>
  );
}

/** The key to the net, and its filter by type. */
export function Legend({ counts, plotStyle, hiddenTypes, onChange }: Props): ReactElement {
  return (
    <ChipRow>
      {STRUCTURE_TYPES.filter((type) => type in counts).map((type) => {
        const shown = !hiddenTypes.includes(type);
        return (
          <Chip
            key={type}
            label={`${STRUCTURE_TYPE_LABELS[type]} ${countText(counts[type] ?? 0)}`}
            leading={plotStyle === 'poles' ? <StructureSymbol type={type} /> : <TraceSample type={type} />}
            selected={shown}
            onPress={() =>
              onChange(shown ? [...hiddenTypes, type] : hiddenTypes.filter((other) => other !== type))
            }
          />
        );
      })}
    </ChipRow>
  );
}
