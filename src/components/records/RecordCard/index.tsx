import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { palette, RIPPLE, size, type Tone } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { shielded } from '@/components/controls/DoubleTapShield';
import { Icon, type IconName } from '@/components/controls/Icon';

export interface CardFact {
  icon?: IconName;
  text: string;
  tone?: Tone;
}

interface Props {
  title: string;
  subtitle?: string;
  /** The small icon-and-text line at the foot. */
  facts?: readonly CardFact[];
  /** An icon at the top right, or by the title where a control is there. Its text is for screen readers. */
  status?: Required<CardFact>;
  leading?: ReactNode;
  /** A control of its own beside the card's, such as an IconAction. */
  trailing?: ReactNode;
  dimmed?: boolean;
  /** If set, the list is in selection mode and the card shows a tick box. */
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}

export function RecordCard(props: Props): ReactElement {
  const {
    title,
    subtitle,
    facts = [],
    status,
    leading,
    trailing,
    dimmed,
    selected,
    onPress,
    onLongPress,
  } = props;
  const picking = selected !== undefined;
  return (
    <View style={[styles.card, dimmed && styles.dimmed, selected && styles.selected]}>
      <TouchableRipple
        role={picking ? 'checkbox' : onPress && 'button'}
        aria-checked={selected}
        rippleColor={RIPPLE}
        onPress={onPress && shielded(onPress)}
        onLongPress={onLongPress && (() => onLongPress())}
        style={styles.fill}
      >
        <View style={[styles.body, !!trailing && styles.beforeTrailing]}>
          {picking && (
            <Icon name={selected ? 'checkbox' : 'square-outline'} tone={selected ? 'accent' : 'label'} />
          )}
          {leading}
          <View style={styles.lines}>
            <View style={styles.fact}>
              <AppText
                variant="cardTitle"
                tone={dimmed ? 'label' : 'text'}
                numberOfLines={2}
                style={trailing ? styles.shrink : styles.fill}
              >
                {title}
              </AppText>
              {status && (
                <View role="img" aria-label={status.text}>
                  <Icon name={status.icon} size={20} tone={status.tone} />
                </View>
              )}
            </View>
            {!!subtitle && (
              <AppText variant="label" tone={dimmed ? 'hint' : 'sheetText'} numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
            {facts.length > 0 && (
              <View style={styles.facts}>
                {facts.map(({ icon, text, tone = 'label' }, index) => (
                  <View key={index} style={styles.fact}>
                    {icon && <Icon name={icon} size={14} tone={tone} />}
                    <AppText variant="meta" tone={tone} numberOfLines={3} style={styles.shrink}>
                      {text}
                    </AppText>
                  </View>
                ))}
              </View>
            )}
            {props.children}
          </View>
        </View>
      </TouchableRipple>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: size.radius,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  dimmed: { borderColor: palette.cardMuted, backgroundColor: palette.cardMuted },
  selected: { borderColor: palette.accent },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  body: {
    minHeight: size.card - 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
  },
  beforeTrailing: { paddingRight: 0 },
  lines: { flex: 1, gap: 5 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: size.gap, rowGap: 4 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  trailing: { paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
});
