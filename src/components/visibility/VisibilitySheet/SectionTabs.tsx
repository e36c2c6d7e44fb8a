import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import type { Choices } from '@/visibility/view';

const SECTIONS = ['Groups', 'Filters', 'Display', 'Views'] as const;
export type Section = (typeof SECTIONS)[number];

interface Props {
  choices: Choices;
  section: Section;
  onChange: (section: Section) => void;
}

/** Groups and Filters say how many of them are active. */
export function SectionTabs({ choices, section, onChange }: Props): ReactElement {
  const counts: Partial<Record<Section, number>> = {
    Groups: Object.keys(choices.groups).length,
    Filters: Object.keys(choices.filters).length,
  };
  return (
    <View role="tablist" style={styles.tabs}>
      {SECTIONS.map((name) => {
        const count = counts[name];
        const paused = name === 'Filters' && choices.filtersPaused;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={count ? `${name}, ${count} ${paused ? 'paused' : 'in use'}` : name}
            aria-selected={name === section}
            onPress={() => onChange(name)}
            style={[styles.tab, name === section && styles.chosen]}
          >
            <AppText variant="label" tone={name === section ? 'text' : 'label'} maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
            {paused && <Icon name="pause-circle" size={18} tone="label" />}
            {!!count && !paused && (
              <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1.3} style={styles.count}>
                {count}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: size.gap },
  tab: {
    flex: 1,
    minHeight: size.smallControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent },
  count: {
    minWidth: 18,
    lineHeight: 18,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: palette.warning,
  },
});
