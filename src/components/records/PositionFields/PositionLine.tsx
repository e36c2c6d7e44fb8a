import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { readPosition, withFix } from '@/coordinates/positionForm';
import { positionLabel } from '@/coordinates/positionLabel';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';

import { FixDoubt } from './FixDoubt';
import { GpsCapture } from './GpsCapture';
import { sourceLabel } from './gpsWording';
import type { PositionForm } from './useAutomaticFix';

/** The position in a line that opens its fields. Until there is one, the state of the GPS. */
export function PositionLine({ form, onPress }: { form: PositionForm; onPress: () => void }): ReactElement {
  const project = useProjectSettings();
  const { lengthUnit } = useSettings();
  const values = form.values.position;
  const { position } = readPosition(values, project, lengthUnit);
  if (!position) {
    return (
      <GpsCapture
        position={null}
        offersTyping={false}
        onCapture={(fix) => form.set({ position: withFix(values, fix, lengthUnit) })}
      />
    );
  }
  return (
    <>
      <Tappable onPress={onPress} style={styles.line}>
        <AppText variant="meta" tone="label" style={styles.words}>
          <AppText variant="meta">{sourceLabel(position, lengthUnit)}</AppText> ·{' '}
          {positionLabel(position, project)}
        </AppText>
        <Icon name="chevron-forward" size={14} tone="label" />
      </Tappable>
      <FixDoubt form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.smallControl,
    paddingLeft: 10,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.radius,
    backgroundColor: palette.cardMuted,
  },
  words: { flex: 1 },
});
