// The typed settings of this device.
import type { FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { fromMetres, type LengthUnit } from '@/util/units';

export interface LoggerFields {
  initials: string;
  deviceName: string;
  gpsThresholdM: number;
}

export type LoggerValues = Record<keyof LoggerFields, string>;

export function loggerRules(unit: LengthUnit): FormRules<LoggerFields, LoggerValues> {
  return {
    toValues: ({ initials, deviceName, gpsThresholdM }) => ({
      initials,
      deviceName,
      gpsThresholdM: numberText(fromMetres(gpsThresholdM, unit), 1),
    }),
    parse(_, read) {
      const initials = read.text('initials').replace(/[.\s]/g, '').toUpperCase();
      if (!/^\p{L}{0,4}$/u.test(initials)) read.fail('initials', 'Type up to four letters');
      const gpsThresholdM = read.requiredLengthM('gpsThresholdM', 'Type a distance');
      if (gpsThresholdM === 0) read.fail('gpsThresholdM', 'Type more than 0');
      return {
        initials,
        gpsThresholdM,
        deviceName: read.requiredText('deviceName', 'Give this device a name'),
      };
    },
  };
}
