import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { structureColours } from '@/assets/theme';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { StructureSymbol } from '@/components/records/StructureSymbol';
import type { PlotStyle, TypePlot } from '@/geology/structures/stereonetPlot';
import { STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES, type StructureType } from '@/records/kinds/structure';
import { countText } from '@/util/wording';

import { TRACE_DASHES } from '../netPaths';

interface Props {
  /** Hidden types included. */
  plots: readonly TypePlot[];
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
export function Legend({ plots, plotStyle, hiddenTypes, onChange }: Props): ReactElement {
  return (
    <ChipRow>
      {STRUCTURE_TYPES.map((type) => {
        const plot = plots.find((each) => each.type === type);
        if (!plot) return null;
        const shown = !hiddenTypes.includes(type);
        return (
          <Chip
            key={type}
            label={`${STRUCTURE_TYPE_LABELS[type]} ${countText(plot.orientedCount)}`}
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
