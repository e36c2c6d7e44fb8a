import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { SwitchTrack } from '@/components/controls/SwitchTrack';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  ref?: Ref<View>;
  name: string;
  detail: string;
  icon: IconName;
  on: boolean;
  onSwitch: (on: boolean) => void;
  onPress: () => void;
  /** Gives the row a handle. `onDrop` gets the number of rows that it was dragged down by. */
  drag?: { onLift: () => void; onDrop: (rows: number) => void };
  /** Shown under the row while it is open. */
  children?: ReactNode;
}

export function LayerRow({
  ref,
  name,
  detail,
  icon,
  on,
  onSwitch,
  onPress,
  drag,
  children,
}: Props): ReactElement {
  const [offset, setOffset] = useState<number | null>(null);
  const [height, setHeight] = useState<number>(size.control);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(() => drag?.onLift())
    .onUpdate(({ translationY }) => setOffset(translationY))
    .onEnd(({ translationY }, finished) => finished && drag?.onDrop(Math.round(translationY / height)))
    .onFinalize(() => setOffset(null));
  return (
    <View
      ref={ref}
      role="listitem"
      aria-label={name}
      style={[
        (!!children || offset !== null) && styles.open,
        offset !== null && { zIndex: 1, transform: [{ translateY: offset }] },
      ]}
    >
      <View
        style={styles.row}
        onLayout={({ nativeEvent }) => children || setHeight(nativeEvent.layout.height)}
      >
        {drag ? (
          <GestureDetector gesture={pan}>
            <View aria-hidden collapsable={false} testID={`handle ${name}`} style={styles.end}>
              <Icon name="reorder-three" size={26} tone="label" />
            </View>
          </GestureDetector>
        ) : (
          <View style={styles.end}>
            <Icon name={icon} size={20} tone="label" />
          </View>
        )}
        <Tappable
          aria-label={`${name}, ${detail}`}
          aria-expanded={drag && !!children}
          onPress={onPress}
          style={styles.name}
        >
          <View style={styles.text}>
            <AppText numberOfLines={children ? undefined : 1}>{name}</AppText>
            <AppText variant="meta" tone="label" numberOfLines={1}>
              {drag && <Icon name={icon} size={12} tone="label" />}
              {drag ? ` ${detail}` : detail}
            </AppText>
          </View>
          <Icon
            name={drag ? (children ? 'chevron-up' : 'chevron-down') : 'chevron-forward'}
            size={18}
            tone="label"
          />
        </Tappable>
        <Tappable
          role="switch"
          aria-label={name}
          aria-checked={on}
          onPress={() => onSwitch(!on)}
          style={styles.toggle}
        >
          <SwitchTrack on={on} />
        </Tappable>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { borderRadius: size.radius, backgroundColor: palette.card },
  row: { minHeight: size.control, flexDirection: 'row' },
  end: { width: size.smallControl, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, gap: 2, paddingVertical: 6 },
  toggle: { paddingHorizontal: 10, justifyContent: 'center' },
});
