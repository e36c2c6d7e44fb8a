import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Icon } from '@/components/controls/Icon';
import { useMediaUri } from '@/hooks/project/useMediaUri';

interface Props {
  file: string | null | undefined;
  /** If set, the photo fills the available width. Otherwise it is a card's thumbnail. */
  label?: string;
}

export function ReferencePhoto({ file, label }: Props): ReactElement {
  const { uri } = useMediaUri(file ?? null, label ? 'original' : 'thumbnail');
  return (
    <View aria-hidden={!label} style={[styles.frame, label ? styles.large : styles.thumbnail]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="cover"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" tone="hint" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: size.radius,
    backgroundColor: palette.bar,
  },
  thumbnail: { width: 64, height: 64 },
  large: { width: '100%', aspectRatio: 3 / 4 },
});
