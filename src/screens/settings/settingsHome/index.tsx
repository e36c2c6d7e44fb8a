import sameContent from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { Screen } from '@/components/controls/Screen';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Segmented } from '@/components/form/Segmented';
import { DEFAULT_PULKOVO_SHIFT } from '@/coordinates/system';
import { declinationLabel } from '@/geology/project/declination';
import { useMapboxAccess } from '@/hooks/map/useMapbox';
import { useProjectSettings, useRecords } from '@/hooks/project/useProject';
import { useAppDispatch } from '@/hooks/useAppState';
import { useSettings } from '@/hooks/useSettings';
import type { MenuItem } from '@/navigation/menuItems';
import type { ScreenProps } from '@/navigation/routes';
import { settingsChanged } from '@/state/settings';
import { numberText } from '@/util/typedNumber';
import { fromMetres } from '@/util/units';
import { counted } from '@/util/wording';

const UNITS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
] as const;

const NOTATIONS = [
  { value: 'dipDirection', label: 'Dip direction and dip' },
  { value: 'strike', label: 'Strike and dip' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { name, declinationDeg, pulkovoShift } = useProjectSettings();
  const { lengthUnit, planeNotation, gpsThresholdM, initials, deviceName, mapboxToken } = useSettings();
  const { token } = useMapboxAccess();
  const codes = useRecords('code');

  const row = (route: MenuItem['route'], label: string, detail: string): ReactElement => (
    <ChoiceRow
      label={label}
      detail={detail}
      trailing={<Icon name="chevron-forward" size={20} tone="label" />}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <Screen scroll title="Settings" subtitle={name} onBack={navigation.goBack}>
      <View>
        <SectionTitle title="This project" />
        <AppText variant="label" tone="label">
          These travel in its archives, to the whole team.
        </AppText>
        {row(
          'Declination',
          'Declination',
          declinationDeg === null ? 'Not set' : declinationLabel(declinationDeg),
        )}
        {row('CodeLists', 'Code lists', counted(codes.length, 'custom code'))}
        {row(
          'Pulkovo',
          'Pulkovo parameters',
          sameContent(pulkovoShift, DEFAULT_PULKOVO_SHIFT) ? 'Standard, EPSG:5044' : 'Custom',
        )}
      </View>
      <View>
        <SectionTitle title="This device" />
        <AppText variant="label" tone="label">
          These hold for every project on this device.
        </AppText>
      </View>
      <Segmented
        label="Depths and lengths"
        hint="For typing and display. No record changes."
        options={UNITS}
        value={lengthUnit}
        onChange={(chosen) => dispatch(settingsChanged({ lengthUnit: chosen }))}
      />
      <Segmented
        label="Planes"
        hint="Strike is by the right-hand rule. No record changes."
        options={NOTATIONS}
        value={planeNotation}
        onChange={(chosen) => dispatch(settingsChanged({ planeNotation: chosen }))}
      />
      <View>
        {row('DeviceSettings', 'Initials and device name', `${initials || 'No initials'}, ${deviceName}`)}
        {row(
          'DeviceSettings',
          'GPS threshold',
          `${numberText(fromMetres(gpsThresholdM, lengthUnit), 1)} ${lengthUnit}`,
        )}
        {row(
          'MapboxToken',
          'Mapbox token',
          mapboxToken ? `Ends in ${mapboxToken.slice(-4)}` : token ? 'Built into the app' : 'Not set',
        )}
        {row('Manual', 'Tutorials and manual', 'Work with no network')}
      </View>
    </Screen>
  );
}
