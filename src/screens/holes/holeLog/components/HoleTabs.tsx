import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Icon } from '@/components/controls/Icon';
import { Step } from '@/components/form/FormSteps';
import type { ItemToCheck } from '@/geology/recordChecks';
import { countText } from '@/util/wording';

import { HOLE_TABS, type HoleTab, TO_CHECK_TAB } from '../tabs';

interface Props {
  value: HoleTab;
  toCheck: readonly ItemToCheck[];
  onChange: (tab: HoleTab) => void;
}

/** One row that scrolls. What there is to check is pinned at its end, so that it is always in sight. */
export function HoleTabs({ value, toCheck, onChange }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const places = useRef(new Map<HoleTab, LayoutRectangle>());
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);

  // Centring the chosen tab brings its neighbours into reach.
  useEffect(() => {
    const place = places.current.get(value);
    if (place) scroller.current?.scrollTo({ x: place.x + (place.width - width) / 2, animated: false });
  }, [value, width]);

  const count = new Set(toCheck.map(({ record }) => record)).size;
  const faulty = toCheck.some((item) => item.faulty);
  return (
    <View role="tablist" style={styles.row}>
      <View style={styles.fill}>
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
          contentContainerStyle={styles.tabs}
        >
          {HOLE_TABS.map((tab) => (
            <Step
              padded
              key={tab.label}
              label={tab.label}
              current={tab === value}
              onPress={() => onChange(tab)}
              onLayout={({ nativeEvent }) => places.current.set(tab, nativeEvent.layout)}
            />
          ))}
        </ScrollView>
        {scrolled > 1 && <MoreTabs side="left" />}
        {scrolled + width < contentWidth - 1 && <MoreTabs side="right" />}
      </View>
      {(count > 0 || value === TO_CHECK_TAB) && (
        <Step
          padded
          label={countText(count)}
          current={value === TO_CHECK_TAB}
          alert={{
            icon: faulty ? 'flag' : 'warning',
            tone: faulty ? 'error' : 'warning',
            name: `${TO_CHECK_TAB.label}: ${countText(count)}`,
          }}
          onPress={() => onChange(TO_CHECK_TAB)}
        />
      )}
    </View>
  );
}

function MoreTabs({ side }: { side: 'left' | 'right' }): ReactElement {
  return (
    <LinearGradient
      colors={[`${palette.screen}00`, palette.screen]}
      start={{ x: side === 'left' ? 1 : 0, y: 0 }}
      end={{ x: side === 'left' ? 0 : 1, y: 0 }}
      locations={[0, 0.55]}
      style={[styles.more, { [side]: 0, alignItems: side === 'left' ? 'flex-start' : 'flex-end' }]}
    >
      <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} size={14} tone="label" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: size.gap, marginBottom: size.gap, flexDirection: 'row', gap: 2 },
  fill: { flex: 1 },
  tabs: { gap: 2 },
  more: {
    position: 'absolute',
    top: 0,
    bottom: 4,
    width: 28,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
