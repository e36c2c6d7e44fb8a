// A point's planes and lines. A plane is its strike, with a tick down the dip; a line is an arrow along its
// trend. Each has its dip or plunge in line with it.
import type { Feature } from 'geojson';

import { mapColors, structureColours } from '@/assets/theme';
import { lineOf, planeOf } from '@/geology/structures/orientation';
import type { RecordSource, Structure } from '@/records/register';
import type { Drawing } from '@/visibility/view';

import { STRUCTURE_ICONS, SYMBOL_PX } from '../artwork';
import { pointFeature } from '../description';
import { type Spot, thinned } from './spots';
import type { TextPlacer } from './textPlacer';

/** So much of a tick shows past the edge of any marker. */
const TICK_SHOWING_PX = 7;

interface MapSymbol {
  icon: keyof typeof STRUCTURE_ICONS;
  directionDeg: number;
  /** Empty where the icon says it all. */
  text: string;
  color: string;
}

function symbolsOf(structure: Structure, colorBy: Drawing['colorBy']): MapSymbol[] {
  const [plane, line] = [planeOf(structure), lineOf(structure)];
  // Beside a legend of rocks, a yellow tick would be read as the yellow rock.
  const color =
    colorBy === null || colorBy === 'structureType'
      ? structureColours[structure.type]
      : mapColors.plainSymbol;
  const symbols: MapSymbol[] = [];
  if (plane) {
    const { dipDeg, dipDirDeg: directionDeg } = plane;
    const icon = dipDeg === 0 ? 'horizontal' : dipDeg === 90 ? 'vertical' : 'inclined';
    symbols.push({ icon, directionDeg, color, text: icon === 'inclined' ? String(Math.round(dipDeg)) : '' });
  }
  if (line) {
    const { plungeDeg, trendDeg: directionDeg } = line;
    const icon = plungeDeg === 0 ? 'levelLine' : 'plungingLine';
    symbols.push({
      icon,
      directionDeg,
      color,
      text: icon === 'plungingLine' ? String(Math.round(plungeDeg)) : '',
    });
  }
  return symbols;
}

/** The features of both the icons and their figures, for each point that has room for them. */
export function structureFeatures(
  source: RecordSource,
  spots: readonly Spot[],
  placer: TextPlacer,
  upDeg: number,
  colorBy: Drawing['colorBy'],
): Feature[] {
  const symbolsAt = ({ marker }: Spot): MapSymbol[] =>
    source.childrenOf('structure', marker.id).flatMap((structure) => symbolsOf(structure, colorBy));
  const drawn: { spot: Spot; scale: number; symbols: MapSymbol[] }[] = [];
  for (const spot of thinned(spots, (each) => symbolsAt(each).length > 0)) {
    const scale = Math.max(1, (spot.radiusPx + TICK_SHOWING_PX) / SYMBOL_PX.tick);
    const crowded = drawn.some(
      (other) =>
        Math.hypot(other.spot.x - spot.x, other.spot.y - spot.y) <
        (scale + other.scale) * SYMBOL_PX.strike * 0.8,
    );
    if (crowded || placer.isInCluster(spot, SYMBOL_PX.strike * scale)) continue;
    const symbols = symbolsAt(spot);
    drawn.push({ spot, scale, symbols });
    for (const { icon, directionDeg } of symbols) {
      for (const [turnDeg, lengthPx] of STRUCTURE_ICONS[icon])
        placer.addStroke(spot, directionDeg + turnDeg - upDeg, lengthPx * scale);
    }
  }
  return drawn.flatMap(({ spot, scale, symbols }) =>
    symbols.map(({ text, ...symbol }) => {
      const [[, lengthPx]] = STRUCTURE_ICONS[symbol.icon];
      const placing = text && placer.placeFigure(spot, text, symbol.directionDeg - upDeg, lengthPx * scale);
      const figure = placing ? { role: 'figure', text, ...placing } : {};
      return pointFeature(spot.marker, { name: spot.marker.name, scale, ...symbol, ...figure });
    }),
  );
}
