import { type ReactElement, useMemo } from 'react';

import { PickerField } from '@/components/form/PickerField';
import { IntervalFields } from '@/components/records/IntervalFields';
import { downTheHole } from '@/geology/intervals/intervals';
import { recordTitle } from '@/geology/recordTitle';
import { sharedMm } from '@/geology/samples/sampleChecks';
import type { SampleValues } from '@/geology/samples/sampleForm';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useChildren } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { hasDepths } from '@/records/kinds/sample';
import { lengthText } from '@/util/units';
import { capitalised } from '@/util/wording';

/** A sample's depths, and its link to a run or a domain. */
export function DepthFields({
  holeId,
  form,
}: {
  holeId: string;
  form: RecordForm<'sample', SampleValues>;
}): ReactElement {
  const { lengthUnit: unit } = useSettings();
  const domains = useChildren('domain', holeId);
  const runs = useChildren('run', holeId);
  const { fields, values } = form;
  const choices = useMemo(
    () =>
      [...downTheHole(domains), ...downTheHole(runs)].map((interval) => ({
        interval,
        value: interval.id,
        label: capitalised(recordTitle(interval, unit)),
      })),
    [domains, runs, unit],
  );
  const here = choices.filter(({ interval }) => hasDepths(fields) && sharedMm(interval, fields) > 0);
  const options: { value: string; label: string; detail?: string }[] = [
    ...here.map((choice) => ({ ...choice, detail: 'At these depths' })),
    ...choices.filter((choice) => !here.includes(choice)),
  ];
  if (values.intervalId !== null && !choices.some(({ value }) => value === values.intervalId)) {
    options.unshift({ value: values.intervalId, label: 'Deleted interval' });
  }

  function link(intervalId: string): void {
    const interval = choices.find(({ value }) => value === intervalId)?.interval;
    const fills = interval && values.from === '' && values.to === '';
    form.set({
      intervalId,
      ...(fills && { from: lengthText(interval.fromM, unit), to: lengthText(interval.toM, unit) }),
    });
  }

  return (
    <>
      <IntervalFields form={form} />
      <PickerField
        label="Linked run or domain"
        placeholder="None"
        options={options}
        value={values.intervalId}
        warning={form.warnings.intervalId}
        onChange={link}
        onClear={() => form.set({ intervalId: null })}
      />
    </>
  );
}
