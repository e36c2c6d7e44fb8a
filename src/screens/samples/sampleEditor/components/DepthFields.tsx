import type { ReactElement } from 'react';

import { PickerField } from '@/components/form/PickerField';
import { IntervalFields } from '@/components/records/IntervalFields';
import { downTheHole } from '@/geology/intervals/intervals';
import { recordTitle } from '@/geology/recordTitle';
import { overlap } from '@/geology/samples/sampleChecks';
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
  const intervals = [...downTheHole(domains), ...downTheHole(runs)];
  const here = intervals.filter((interval) => hasDepths(fields) && overlap(interval, fields));
  const options = [...new Set([...here, ...intervals])].map((interval) => ({
    value: interval.id,
    label: capitalised(recordTitle(interval, unit)),
    detail: here.includes(interval) ? 'At these depths' : undefined,
  }));
  if (values.intervalId !== null && !intervals.some(({ id }) => id === values.intervalId)) {
    options.unshift({ value: values.intervalId, label: 'Deleted interval', detail: undefined });
  }

  function link(intervalId: string): void {
    const interval = intervals.find(({ id }) => id === intervalId);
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
