import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size } from '@/assets/theme';
import { MediaStrip } from '@/components/MediaStrip';

export function HoleMediaTab({ holeId }: { holeId: string }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MediaStrip roomy ownerId={holeId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: size.gutter, paddingBottom: size.gutter } });
