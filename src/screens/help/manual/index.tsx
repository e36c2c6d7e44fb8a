import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MANUAL_INDEX, manualPage } from '@/assets/manual';
import { size } from '@/assets/theme';
import { Screen } from '@/components/controls/Screen';
import type { HelpScreenProps } from '@/navigation/routes';

import { anchorOf } from './anchors';
import { Blocks } from './components/Blocks';

export function ManualScreen({ navigation, route }: HelpScreenProps<'Manual'>): ReactElement {
  const { page = MANUAL_INDEX, anchor } = route.params ?? {};
  const [title, ...blocks] = manualPage(page);
  const linkedAt = Math.max(
    0,
    blocks.findIndex((block) => block.type === 'heading' && anchorOf(block.text) === anchor),
  );

  const scroller = useRef<ScrollView>(null);
  const [linkedY, setLinkedY] = useState(0);
  useEffect(() => {
    scroller.current?.scrollTo({ y: linkedY, animated: false });
  }, [linkedY]);

  return (
    <Screen title={title.type === 'heading' ? title.text : 'Manual'} onBack={navigation.goBack}>
      <ScrollView ref={scroller} contentContainerStyle={[styles.page, styles.blocks]}>
        <Blocks tokens={blocks.slice(0, linkedAt)} />
        <View
          style={styles.blocks}
          // Only the first measure counts: a browser measures again when Back returns to the page.
          onLayout={({ nativeEvent: { layout } }) => linkedAt > 0 && setLinkedY((y) => y || layout.y)}
        >
          <Blocks tokens={blocks.slice(linkedAt)} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: size.gutter, paddingTop: 8 },
  blocks: { gap: size.gap },
});
