import sameContent from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { NumberField } from '@/components/form/NumberField';
import { SaveForm } from '@/components/form/SaveForm';
import { TextField } from '@/components/form/TextField';
import { loggerRules, type LoggerValues } from '@/geology/project/loggerForm';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import type { FieldProps } from '@/hooks/form/useRecordForm';
import { useAppDispatch } from '@/hooks/useAppState';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { settingsChanged } from '@/state/settings';
import { readForm } from '@/util/formRules';

export function DeviceSettingsScreen({ navigation }: ScreenProps<'DeviceSettings'>): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const rules = loggerRules(settings.lengthUnit);
  const [values, setValues] = useState(() => rules.toValues(settings));
  const [tried, setTried] = useState(false);
  const leave = useLeaveGuard(!sameContent(values, rules.toValues(settings)));
  const { fields, errors } = readForm(rules, settings, values, settings.lengthUnit);

  const field = (key: keyof LoggerValues): FieldProps => ({
    value: values[key],
    onChangeText: (text) => setValues((last) => ({ ...last, [key]: text })),
    error: tried ? errors[key] : undefined,
  });

  function save(): void {
    setTried(true);
    if (Object.keys(errors).length > 0) return;
    dispatch(settingsChanged(fields));
    leave();
  }

  return (
    <SaveForm title="This device" onBack={navigation.goBack} onSave={save}>
      <TextField
        label="Initials"
        hint="They start your point and sample IDs, so that two loggers never share one."
        autoCapitalize="characters"
        autoCorrect={false}
        {...field('initials')}
      />
      <TextField
        label="Device name"
        hint="Tells your edits from others’ in a merge. Printed logs give it as the logger."
        {...field('deviceName')}
      />
      <NumberField
        label="GPS threshold"
        unit={settings.lengthUnit}
        hint="A less accurate fix has to be confirmed."
        {...field('gpsThresholdM')}
      />
    </SaveForm>
  );
}
