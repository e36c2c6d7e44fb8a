// Structures as tadpoles. A symbol stands at its dip, 0 to 90 from the left, and its tail points to the dip
// direction, with north up. One with no plane is hollow. If it has no dip either, it stands left of 0.
import { structureColours } from '@/assets/theme';
import { STRUCTURE_TYPES, type StructureType } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { groupBy } from '@/util/groupBy';
import { isInclination, planeOf } from '../../structures/orientation';
import { symbolOutline } from '../../structures/symbolOutline';
import type { Paint } from '../drawing';
import type { Entry, StripContent } from '../stripContent';
import type { Inks, Track, TrackCanvas } from './track';

/** Symbols for each point of the track's height, beyond which they only cover one another. */
const MOST_PER_POINT = 0.5;
/** With fewer than this, there is room for full-size symbols and their tails. */
const FEW_PER_POINT = 0.2;

/** An even pick of the commoner types. The rarer ones, such as a few faults among joints, all stay. */
function thinned(entries: Entry<Structure>[], most: number): Entry<Structure>[] {
  if (entries.length <= most) return entries;
  const byType = [...groupBy(entries, ({ record }) => record.type).values()].sort(
    (a, b) => a.length - b.length,
  );
  let room = most;
  return byType
    .flatMap((ofType, place) => {
      const kept = Math.min(ofType.length, Math.floor(room / (byType.length - place)));
      room -= kept;
      return Array.from(
        { length: kept },
        (_, pick) => ofType[Math.floor(((pick + 0.5) * ofType.length) / kept)],
      );
    })
    .reverse();
}

function drawStructures({ pen, scale, content, inks, size, left, width }: TrackCanvas): void {
  const shown = thinned(scale.inView(content.structures), scale.height * MOST_PER_POINT);
  const few = shown.length <= scale.height * FEW_PER_POINT;
  const radius = size * (few ? 0.3 : 0.22);
  const [levelX, spread] = [left + size, width - 1.5 * size];
  const drilledHeight = scale.yOf(content.endM) - scale.top;
  for (const dipDeg of [0, 30, 60, 90])
    pen.line(levelX + (spread * dipDeg) / 90, scale.top, 0, drilledHeight, inks.rule, size / 24);

  const outlines = new Map(STRUCTURE_TYPES.map((type) => [type, symbolOutline(type, radius)]));
  const tadpoles = shown.map(({ record, fromM }) => {
    const plane = planeOf(record, content.hole);
    const dipDeg = plane?.dipDeg ?? record.dipDeg;
    const x = isInclination(dipDeg) ? levelX + (spread * dipDeg) / 90 : left + 0.4 * size;
    return { type: record.type, plane, x, y: scale.yOf(fromM) };
  });
  for (const { plane, x, y } of few ? tadpoles : []) {
    if (!plane || plane.dipDeg === 0) continue;
    const direction = plane.dipDirDeg * RADIANS_PER_DEGREE;
    pen.line(x, y, size * Math.sin(direction), -size * Math.cos(direction), inks.text, size / 11);
  }
  for (const { type, plane, x, y } of tadpoles)
    pen.path(x, y, outlines.get(type)!, symbolPaint(type, plane !== null, inks, size));
}

export function symbolPaint(type: StructureType, oriented: boolean, inks: Inks, size: number): Paint {
  return oriented
    ? { fill: structureColours[type], stroke: inks.onBright, strokeWidth: size / 16 }
    : { fill: inks.paper, stroke: inks.label, strokeWidth: size / 12 };
}

export function structureTrack({ structures }: StripContent): Track {
  return {
    headings: ['Structures', 'Struct.'],
    range: 'dip 0–90',
    entries: structures,
    draw: drawStructures,
  };
}
