import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';

/** About 16 million pixels: Android will not draw a bitmap of over 100 MB. */
const LONGEST_PX = 4700;

interface Props {
  uri: string;
  /** In the picture's pixels. */
  width: number;
  height: number;
  /** Screen points per picture pixel. */
  scale: number;
}

/** Phones decode an image only to the size that it is laid out at. This one is laid out whole, then shrunk. */
export function SharpImage({ uri, width, height, scale }: Props): ReactElement {
  const kept = Math.min(1, LONGEST_PX / Math.max(width, height));
  const laidScale = kept / PixelRatio.get();
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      resizeMethod={kept < 1 ? 'resize' : 'none'}
      fadeDuration={0}
      style={[
        styles.image,
        { width: width * laidScale, height: height * laidScale, transform: [{ scale: scale / laidScale }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute', transformOrigin: 'top left' } });
