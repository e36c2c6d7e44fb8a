// The sample editor's rules.
import { hasDepths, SAMPLE_TYPE_LABELS, type SampleFields, takesDepths } from '@/records/kinds/sample';
import type { RecordSource, Sample } from '@/records/register';
import { FieldReader, type Findings, type FormRules, type SaveQuestion, type Typing } from '@/util/formRules';
import { namesakes } from '@/util/names';
import { dayError } from '@/util/typedDay';
import { numberText } from '@/util/typedNumber';
import { lengthText, type LengthUnit } from '@/util/units';
import { onKnownDepths } from '../intervals/intervalForm';
import { intervalAdvice, intervalFaultLabel } from '../intervals/intervals';
import { noRunSlip } from '../intervals/slips';
import { depthChecks, linkedInterval, linkFault } from './sampleChecks';
import { linkAt, type SamplePlace, seriesIn } from './sampleSeries';

export type SampleValues = Omit<SampleFields, 'fromM' | 'toM' | 'weightKg' | 'dispatchedOn'> &
  Record<'from' | 'to' | 'weight' | 'dispatchedOn', string>;

interface SampleContext {
  records: RecordSource;
  /** Absent for a new sample. */
  saved?: Sample;
  unit: LengthUnit;
}

type PlaceValues = Pick<SampleValues, 'from' | 'to' | 'intervalId'>;

const placeValues = ({ fromM, toM, intervalId }: SamplePlace, unit: LengthUnit): PlaceValues => ({
  from: lengthText(fromM, unit),
  to: lengthText(toM, unit),
  intervalId,
});

/** The depths and link that the app fills in for a new sample of this type. */
function offeredPlace({ holeId, type }: SampleValues, { records, unit }: SampleContext): PlaceValues {
  const { last, next } = seriesIn(holeId, records);
  return placeValues(type === 'duplicate' && last ? last : next, unit);
}

function hasOwnDepths(values: SampleValues, context: SampleContext): boolean {
  const { from, to } = context.saved ? { from: '', to: '' } : offeredPlace(values, context);
  return (values.from !== from || values.to !== to) && values.from + values.to !== '';
}

/** The run or domain that holds most of the typed depths, of the kind that is linked. */
function movedLink(values: SampleValues, { records, unit }: SampleContext): string | null {
  const read = new FieldReader(values, unit);
  const [fromM, toM, linked] = [read.lengthM('from'), read.lengthM('to'), linkedInterval(values, records)];
  const moved = linked && fromM !== null && toM !== null && linkAt({ fromM, toM }, linked, records);
  return moved || values.intervalId;
}

/** A change in the form, with all that follows from it. */
export function sampleChange(
  before: SampleValues,
  change: Partial<SampleValues>,
  context: SampleContext,
): Partial<SampleValues> {
  const { saved } = context;
  const values = { ...before, ...change };
  if (change.dispatchedOn !== undefined) {
    if (values.status === 'collected' && !dayError(values.dispatchedOn))
      return { ...change, status: 'dispatched' };
    // Taking the date out again takes back the status that came with it.
    const takenBack =
      values.dispatchedOn === '' && values.status === 'dispatched' && saved?.status !== 'dispatched';
    return takenBack ? { ...change, status: 'collected' } : change;
  }
  const moved = values.holeId !== before.holeId;
  // A link holds only in its own hole, and comes back with it.
  if (saved && moved)
    return { ...change, intervalId: values.holeId === saved.holeId ? saved.intervalId : null };
  if (saved) return change;
  if (moved || (values.type === 'duplicate') !== (before.type === 'duplicate')) {
    if (hasOwnDepths(before, context)) return moved ? { ...change, intervalId: null } : change;
    return { ...change, ...offeredPlace(values, context) };
  }
  const retyped = (change.from ?? change.to) !== undefined && change.intervalId === undefined;
  return retyped ? { ...change, intervalId: movedLink(values, context) } : change;
}

/** A standard, a blank or a sample at a point has no depths, so changing to one drops any that were logged. */
function depthsQuestion(
  sample: SampleFields,
  values: SampleValues,
  context: SampleContext,
): SaveQuestion | null {
  if (takesDepths(sample) || !hasOwnDepths(values, context)) return null;
  const what = sample.holeId === null ? 'sample at a point' : SAMPLE_TYPE_LABELS[sample.type].toLowerCase();
  const link = values.intervalId === null ? '' : ' and the link';
  return {
    title: 'Drop the depths?',
    message: `A ${what} has no depths, so ${values.from}–${values.to} ${context.unit}${link} will not be kept.`,
    confirmLabel: 'Drop and save',
  };
}

function checkSample(sample: SampleFields, { records, saved, unit }: SampleContext): Findings<SampleValues> {
  const { errors, warnings }: Findings<SampleValues> = { errors: {}, warnings: {} };
  const twin = namesakes(records.all('sample'), sample.name).find(({ id }) => id !== saved?.id);
  // A twin that a merge brought only warns: both numbers are on bags, and both samples must stay editable.
  if (twin)
    (sample.name === saved?.name ? warnings : errors).name =
      `There is already a sample ${twin.name}. Check the ID`;
  const hole = records.get('hole', sample.holeId);
  if (hole && hasDepths(sample)) {
    const others = records.childrenOf('sample', hole.id).filter(({ id }) => id !== saved?.id);
    const { faults, tooLong } = depthChecks([...others, sample], hole.totalDepthM, unit);
    const slip = tooLong.get(sample) ?? noRunSlip(sample, records.childrenOf('run', hole.id), unit);
    if (slip) warnings.to = slip;
    for (const fault of faults.get(sample) ?? []) {
      const { end, message } = intervalAdvice(fault, sample, 'sample', unit);
      if (fault.code === 'overlap') warnings[end] ??= `${intervalFaultLabel(fault, unit)}, already sampled`;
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
      ...placeValues({ ...asTyped, fromM, toM }, unit),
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
    question: (sample, values) => depthsQuestion(sample, values, context),
  };
}
