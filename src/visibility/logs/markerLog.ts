// A point or hole with all that is logged under it. A log is replaced when any of that changes, so what it
// works out stays true for as long as it lives.
import type { Interval } from '@/geology/intervals/intervals';
import { fracturesPerM } from '@/geology/intervals/runs/fractures';
import { roundPct, runRqdPct, WeightedMean } from '@/geology/intervals/runs/recovery';
import { kindsUnder } from '@/records/definitions';
import {
  type AnyRecord,
  type Domain,
  type Hole,
  type Kind,
  KINDS,
  type Point,
  type RecordSource,
  type Sample,
  type Structure,
} from '@/records/register';

import type { Marker } from '../view';
import { dayOfRecord } from './days';
import { goesBelow, intervalsIn, isDepthIn } from './depthWindow';

/** How much of a log a question looks at. */
export interface Reach {
  source: RecordSource;
  window: Interval | null;
  /** As in `Choices`. */
  ownFieldsOnly: boolean;
}

/** Something was logged on that day, on that device. */
export interface Work {
  day: string;
  device: string;
}

export interface RunFigures extends Interval {
  rqdPct: number | null;
  /** Rounded as it is shown, which is what a limit is compared with. */
  shownRqdPct: number | null;
  fracturesPerM: number | null;
}

const KINDS_UNDER = Object.fromEntries(KINDS.map((kind) => [kind, kindsUnder(kind)])) as Record<Kind, Kind[]>;

export class MarkerLog {
  private everyRun?: RunFigures[];
  private whole?: { work: Work[]; photoCount: number };
  private cut?: { window: Interval | null; domains?: readonly Domain[]; runs?: readonly RunFigures[] };

  constructor(
    private readonly source: RecordSource,
    readonly marker: Marker,
  ) {}

  /** What carries rock codes: a hole's domains, or a point itself. */
  rock(reach: Reach): readonly (Domain | Point)[] {
    return this.marker.kind === 'point' ? [this.marker] : this.domains(reach);
  }

  domains({ window }: Reach): readonly Domain[] {
    return (this.cutTo(window).domains ??= intervalsIn(
      this.source.childrenOf('domain', this.marker.id),
      window,
    ));
  }

  runs({ window }: Reach): readonly RunFigures[] {
    return (this.cutTo(window).runs ??= intervalsIn(this.allRuns(), window));
  }

  structures({ window }: Reach): readonly Structure[] {
    const structures = this.source.childrenOf('structure', this.marker.id);
    return window ? structures.filter(({ depthM }) => isDepthIn(depthM, window)) : structures;
  }

  samples({ window }: Reach): readonly Sample[] {
    return intervalsIn(this.source.childrenOf('sample', this.marker.id), window);
  }

  /** Weighted by length. Runs that straddle an end of the window are shared pro rata. */
  rqdPct(reach: Reach): number | null {
    const { fromM: topM = -Infinity, toM: bottomM = Infinity } = reach.window ?? {};
    const mean = new WeightedMean();
    this.runs(reach).forEach(({ fromM, toM, rqdPct }) =>
      mean.add(rqdPct, (toM < bottomM ? toM : bottomM) - (fromM > topM ? fromM : topM)),
    );
    return mean.value;
  }

  /** By its total depth, or while that is blank by what has been logged. */
  reaches(depthM: number): boolean {
    const { id, totalDepthM } = this.marker as Hole;
    if (depthM === 0 || goesBelow(totalDepthM, depthM)) return true;
    return (['run', 'domain', 'sample', 'structure'] as const).some((kind) =>
      this.source
        .childrenOf(kind, id)
        .some((part) => goesBelow(part.kind === 'structure' ? part.depthM : part.toM, depthM)),
    );
  }

  /** At any depth. The marker's own comes first. */
  work({ ownFieldsOnly }: Reach): readonly Work[] {
    const { work } = this.surveyWhole();
    return ownFieldsOnly ? work.slice(0, 1) : work;
  }

  /** Its own, and those of anything logged under it. */
  get photoCount(): number {
    return this.surveyWhole().photoCount;
  }

  private cutTo(window: Interval | null): NonNullable<MarkerLog['cut']> {
    if (this.cut?.window !== window) this.cut = { window };
    return this.cut;
  }

  private allRuns(): RunFigures[] {
    if (this.everyRun) return this.everyRun;
    const runs = this.source.childrenOf('run', this.marker.id).filter((run) => run.toM > run.fromM);
    return (this.everyRun = runs.map((run) => {
      const rqdPct = runRqdPct(run);
      const shownRqdPct = rqdPct === null ? null : roundPct(rqdPct);
      return { fromM: run.fromM, toM: run.toM, rqdPct, shownRqdPct, fracturesPerM: fracturesPerM(run) };
    }));
  }

  private surveyWhole(): NonNullable<MarkerLog['whole']> {
    if (this.whole) return this.whole;
    const whole = { work: [] as Work[], photoCount: 0 };
    let last: Work | undefined;
    const visit = (record: AnyRecord): void => {
      const day = dayOfRecord(record);
      const device = record.createdBy;
      if (last?.day !== day || last.device !== device) {
        last = whole.work.find((work) => work.day === day && work.device === device);
        if (!last) whole.work.push((last = { day, device }));
      }
      if (record.kind === 'media' && record.type === 'photo') whole.photoCount++;
      const kinds = KINDS_UNDER[record.kind];
      // An indexed loop: this runs for every record of a project, without a JIT.
      for (let place = 0; place < kinds.length; place++)
        this.source.childrenOf(kinds[place], record.id).forEach(visit);
    };
    visit(this.marker);
    return (this.whole = whole);
  }
}
