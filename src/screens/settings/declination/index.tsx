import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { NumberField } from '@/components/form/NumberField';
import { SaveForm } from '@/components/form/SaveForm';
import { Segmented } from '@/components/form/Segmented';
import { DeclinationOffer } from '@/components/records/DeclinationOffer';
import { declinationRules, declinationValues } from '@/geology/project/declination';
import { useProjectForm } from '@/hooks/form/useProjectForm';
import { useProject } from '@/hooks/project/useProject';
import { useGps } from '@/hooks/sensors/useGps';
import type { ScreenProps } from '@/navigation/routes';
import type { Hole, Point } from '@/records/register';

const SIDES = [
  { value: 'west', label: 'West' },
  { value: 'east', label: 'East' },
] as const;

function OfferAtFix({ onUse }: { onUse: (declinationDeg: number) => void }): ReactElement {
  const { fix } = useGps();
  return fix ? (
    <DeclinationOffer place={fix} placeName="your position" onUse={onUse} />
  ) : (
    <Banner message="The World Magnetic Model can offer a value once there is a GPS fix, a point or a drillhole." />
  );
}

export function DeclinationScreen({ navigation }: ScreenProps<'Declination'>): ReactElement {
  const project = useProject();
  const form = useProjectForm(declinationRules);
  // The project's location, not the phone's: a project may be set up in an office far away.
  const [site] = useState(() =>
    [...project.all('point'), ...project.all('hole')].reduce<Point | Hole | null>(
      (newest, marker) => (newest && newest.createdAt > marker.createdAt ? newest : marker),
      null,
    ),
  );
  const fill = (declinationDeg: number): void => form.set(declinationValues(declinationDeg));

  return (
    <SaveForm
      title="Declination"
      subtitle="This project"
      onBack={navigation.goBack}
      onSave={form.saveAndClose}
    >
      {site ? (
        <DeclinationOffer place={site} placeName={site.name} onUse={fill} />
      ) : (
        <OfferAtFix onUse={fill} />
      )}
      <NumberField label="Declination" unit="°" {...form.field('sizeDeg')} />
      <Segmented
        label="Magnetic north lies to the"
        options={SIDES}
        value={form.values.side}
        onChange={(side) => form.set({ side })}
        error={form.errors.side}
      />
      <AppText variant="label" tone="label">
        It corrects new compass readings and the map’s azimuth. Earlier readings and typed angles stay as they
        are.
      </AppText>
    </SaveForm>
  );
}
