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
import { type Depths, depthsCovered, goesBelow, intervalsIn, isDepthIn } from './depthWindow';
import { LogText } from './logText';

/** The domains that the groups of rock codes and strength choose. */
export interface ChosenRock {
  /** The same for the same choices. */
  key: string;
  /** "GRT with SER" */
  label: string;
  among(domains: readonly Domain[]): Domain[];
}

/** How much of a log a question looks at. */
export interface Reach {
  source: RecordSource;
  window: Interval | null;
  /** If set, runs, structures, samples and text count only inside it. */
  chosenRock: ChosenRock | null;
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
  private knownText?: LogText;
  private cut?: { reach: Reach; domains: readonly Domain[]; depths: Depths; runs?: readonly RunFigures[] };

  constructor(
    private readonly source: RecordSource,
    readonly marker: Marker,
  ) {}

  /** What carries rock codes: a hole's domains, or a point itself. */
  rock(reach: Reach): readonly (Domain | Point)[] {
    return this.marker.kind === 'point' ? [this.marker] : this.domains(reach);
  }

  /** In the window, of any rock. */
  domains(reach: Reach): readonly Domain[] {
    return this.cutTo(reach).domains;
  }

  /** Where its runs, structures and samples count: in the window, and in the chosen rock. */
  depths(reach: Reach): Depths {
    return reach.window || reach.chosenRock ? this.cutTo(reach).depths : null;
  }

  runs(reach: Reach): readonly RunFigures[] {
    const cut = this.cutTo(reach);
    return (cut.runs ??= intervalsIn(this.allRuns(), cut.depths));
  }

  structures(reach: Reach): readonly Structure[] {
    const [structures, depths] = [this.source.childrenOf('structure', this.marker.id), this.depths(reach)];
    return depths ? structures.filter((each) => isDepthIn(each.depthM, depths)) : structures;
  }

  samples(reach: Reach): readonly Sample[] {
    return intervalsIn(this.source.childrenOf('sample', this.marker.id), this.depths(reach));
  }

  /** Weighted by length. A run that straddles an end of the window, or a contact, is shared pro rata. */
  rqdPct(reach: Reach): number | null {
    const mean = new WeightedMean();
    for (const { fromM: topM, toM: bottomM } of this.depths(reach) ?? [{ fromM: -Infinity, toM: Infinity }])
      this.runs(reach).forEach(({ fromM, toM, rqdPct }) => {
        const sharedM = (toM < bottomM ? toM : bottomM) - (fromM > topM ? fromM : topM);
        if (sharedM > 0) mean.add(rqdPct, sharedM);
      });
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

  /** Made again when a code gets another meaning. */
  get text(): LogText {
    const custom = this.source.all('code');
    if (this.knownText?.custom !== custom) this.knownText = new LogText(this.marker, this.source, custom);
    return this.knownText;
  }

  private cutTo(reach: Reach): NonNullable<MarkerLog['cut']> {
    if (this.cut?.reach === reach) return this.cut;
    const { window, chosenRock } = reach;
    const domains = intervalsIn(this.source.childrenOf('domain', this.marker.id), window && [window]);
    const depths = chosenRock ? depthsCovered(chosenRock.among(domains), window) : window && [window];
    return (this.cut = { reach, domains, depths });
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
