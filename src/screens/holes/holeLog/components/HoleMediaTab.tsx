import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { MediaStrip } from '@/components/media/MediaStrip';

export function HoleMediaTab({ holeId }: { holeId: string }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MediaStrip fullScreen ownerId={holeId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: size.gutter, paddingBottom: size.gutter } });
