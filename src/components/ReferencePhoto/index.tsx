import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Icon } from '@/components/Icon';
import { useMediaUri } from '@/hooks/useMediaUri';

interface Props {
  file: string | null | undefined;
  /** Given, the whole photo is shown, as wide as there is room. Otherwise it is a card's thumbnail. */
  label?: string;
}

export function ReferencePhoto({ file, label }: Props): ReactElement {
  const { uri } = useMediaUri(file ?? null, label ? 'original' : 'thumbnail');
  return (
    <View aria-hidden={!label} style={[styles.frame, label ? styles.whole : styles.thumbnail]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={label ? 'contain' : 'cover'}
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
  whole: { width: '100%', aspectRatio: 3 / 4 },
});
