// The sample editor's rules, and what the next sample takes from the last.
import { hasDepths, type SampleFields, takesDepths } from '@/records/kinds/sample';
import type { RecordSource, Sample } from '@/records/register';
import type { Findings, FormRules, Typing } from '@/util/formRules';
import { namesakes, nextName, steppedName } from '@/util/names';
import { dayError } from '@/util/typedDay';
import { numberText } from '@/util/typedNumber';
import { lengthText, type LengthUnit } from '@/util/units';
import { onKnownDepths } from '../intervals/intervalForm';
import { intervalAdvice, intervalFaultLabel } from '../intervals/intervals';
import { nextInterval } from '../intervals/nextInterval';
import { depthFaults, linkedInterval, linkFault, overlap } from './sampleChecks';

export type SampleSite = Pick<SampleFields, 'pointId' | 'holeId'>;

export type SampleValues = Omit<SampleFields, 'fromM' | 'toM' | 'weightKg' | 'dispatchedOn'> &
  Record<'from' | 'to' | 'weight' | 'dispatchedOn', string>;

interface SampleContext {
  records: RecordSource;
  /** Absent for a new sample. */
  saved?: Sample;
  unit: LengthUnit;
}

const OWN_SERIES = /^S-\d+$/;

/** A ticket book's numbers go on from this device's last one. `everLogged` is oldest first, deleted ones too. */
export function nextSampleName(everLogged: readonly Sample[], deviceId: string, initials: string): string {
  const used = everLogged.map(({ name }) => name);
  const last = everLogged.filter(({ createdBy }) => createdBy === deviceId).at(-1)?.name;
  const stepped = last && !(initials && OWN_SERIES.test(last)) ? steppedName(last, used) : null;
  return stepped ?? nextName(used, { prefix: 'S', initials });
}

/** In a hole, it follows on from the samples that are there. */
export function blankSample(
  name: string,
  site: SampleSite,
  records: RecordSource,
  after?: Sample,
): SampleFields {
  const { pointId, holeId } = site;
  const logged = holeId === null ? [] : records.childrenOf('sample', holeId).filter(hasDepths);
  const totalDepthM = records.get('hole', holeId)?.totalDepthM ?? null;
  const depths = nextInterval(logged, totalDepthM, after && hasDepths(after) ? after : undefined);
  return {
    name,
    pointId,
    holeId,
    intervalId: null,
    fromM: depths?.fromM ?? null,
    toM: depths?.toM ?? null,
    type: holeId === null ? 'rock' : 'halfCore',
    weightKg: null,
    bagNumber: '',
    lab: '',
    dispatchedOn: null,
    status: 'collected',
    notes: '',
  };
}

/** "Save & next": the type and the lab stay, and a link moves to the run or domain at the new depths. */
export function sampleAfter(saved: Sample, name: string, records: RecordSource): SampleFields {
  const next = { ...blankSample(name, saved, records, saved), type: saved.type, lab: saved.lab };
  const linked = linkedInterval(saved, records);
  if (!linked || !hasDepths(next)) return next;
  const atNext = records.childrenOf(linked.kind, linked.holeId).filter((interval) => overlap(interval, next));
  return { ...next, intervalId: atNext.sort((a, b) => a.fromM - b.fromM).at(0)?.id ?? null };
}

function checkSample(sample: SampleFields, { records, saved, unit }: SampleContext): Findings<SampleValues> {
  const { errors, warnings }: Findings<SampleValues> = { errors: {}, warnings: {} };
  const twin = namesakes(records.all('sample'), sample.name).find(({ id }) => id !== saved?.id);
  // A twin that a merge brought only warns: both numbers are on bags, and both samples must stay editable.
  if (twin)
    (sample.name === saved?.name ? warnings : errors).name =
      `There is already a sample ${twin.name}. Check the ID`;
  if (hasDepths(sample)) {
    for (const fault of depthFaults(sample, saved?.id, records)) {
      const { end, message } = intervalAdvice(fault, sample, 'sample', unit);
      if (fault.code === 'overlap') warnings[end] = `${intervalFaultLabel(fault, unit)}, already sampled`;
      else errors[end] ??= message;
    }
  }
  const link = linkFault(sample, records);
  if (link) warnings.intervalId = link;
  if (sample.dispatchedOn !== null && sample.status === 'collected') {
    warnings.status = 'It has a dispatch date, but is not marked as dispatched';
  }
  return { errors, warnings };
}

function exactDepths(
  sample: SampleFields,
  typing: Typing<SampleFields>,
  { records, unit }: SampleContext,
): Partial<SampleFields> {
  const hole = records.get('hole', sample.holeId);
  if (!hole || !hasDepths(sample)) return {};
  const logged = [
    ...records.childrenOf('sample', hole.id).filter(hasDepths),
    ...records.childrenOf('run', hole.id),
    ...records.childrenOf('domain', hole.id),
  ];
  return onKnownDepths(sample, typing, logged, hole.totalDepthM, unit);
}

export function sampleRules(context: SampleContext): FormRules<SampleFields, SampleValues> {
  const { unit } = context;
  return {
    toValues: ({ fromM, toM, weightKg, dispatchedOn, ...asTyped }) => ({
      ...asTyped,
      from: lengthText(fromM, unit),
      to: lengthText(toM, unit),
      weight: numberText(weightKg),
      dispatchedOn: dispatchedOn ?? '',
    }),
    parse: (values, read) => {
      const { pointId, holeId, type, status } = values;
      if (pointId === null && holeId === null)
        read.fail('holeId', 'Choose the hole or point that it came from');
      const day = read.text('dispatchedOn');
      const dayFault = day && dayError(day);
      if (dayFault) read.fail('dispatchedOn', dayFault);
      const inGround = takesDepths(values);
      return {
        name: read.requiredText('name', 'Type the sample ID'),
        pointId,
        holeId,
        intervalId: inGround ? values.intervalId : null,
        fromM: inGround ? read.requiredLengthM('from', 'Type the depth where the sample starts') : null,
        toM: inGround ? read.requiredLengthM('to', 'Type the depth where the sample ends') : null,
        type,
        weightKg: read.number('weight', { min: 0 }),
        bagNumber: read.text('bagNumber'),
        lab: read.text('lab'),
        dispatchedOn: day === '' || dayFault ? null : day,
        status,
        notes: read.text('notes'),
      };
    },
    exact: (sample, typing) => exactDepths(sample, typing, context),
    check: (sample) => checkSample(sample, context),
  };
}
