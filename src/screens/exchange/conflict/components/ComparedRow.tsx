import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import type { ComparedField } from '@/exchange/conflicts/comparedFields';
import type { Difference } from '@/exchange/conflicts/resolutions';

interface Props {
  field: ComparedField;
  /** Whose each side is. */
  owners: readonly string[];
  /** Absent where the sides agree. */
  difference?: Difference;
  picked?: number | null;
  onPick: (place: number) => void;
}

function changedBy({ clash, suggested }: Difference, owners: readonly string[]): string {
  if (clash || suggested === null) return 'changed on both';
  return suggested === 0 ? 'changed in mine' : `changed on ${owners[suggested]}`;
}

/** One field of a conflict. Where the sides differ, each one's value can be ticked. */
export function ComparedRow({
  field: { label, texts },
  owners,
  difference,
  picked,
  onPick,
}: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" tone={difference?.clash ? 'warning' : 'label'}>
        {difference ? `${label}, ${changedBy(difference, owners)}` : label}
      </AppText>
      {difference ? (
        <View role="radiogroup" aria-label={label} style={styles.values}>
          {texts.map((text, place) => (
            <Tappable
              key={place}
              role="radio"
              aria-label={`${owners[place]}: ${text}`}
              aria-checked={place === picked}
              repeatable
              onPress={() => onPick(place)}
              style={[styles.value, place === picked && styles.picked]}
            >
              <Icon
                name={place === picked ? 'checkmark-circle' : 'ellipse-outline'}
                size={20}
                tone={place === picked ? 'accent' : 'label'}
              />
              <AppText variant={text.includes('\n') ? 'label' : 'body'}>{text}</AppText>
            </Tappable>
          ))}
        </View>
      ) : (
        <AppText>{texts[0]}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { padding: size.gap, gap: 6, borderRadius: size.radius, backgroundColor: palette.card },
  values: { flexDirection: 'row', gap: size.gap },
  value: {
    flex: 1,
    minHeight: size.control,
    padding: 6,
    gap: 2,
    borderRadius: size.radius,
    borderWidth: 2,
    borderColor: palette.cardMuted,
    backgroundColor: palette.cardMuted,
  },
  picked: { borderColor: palette.accent },
});
