import { type ReactElement, type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { sketchColors } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { Icon } from '@/components/controls/Icon';
import { useMediaUri } from '@/hooks/project/useMediaUri';
import { useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { CoreBoxFields } from '@/records/kinds/coreBox';
import { type MediaFields, pictureSize } from '@/records/kinds/media';

import { DepthTicks } from './DepthTicks';
import { MarkShape } from './MarkShape';
import { SharpImage } from './SharpImage';

interface Props {
  media: MediaFields;
  thumbnail?: boolean;
  /** Loads every pixel, for zooming. */
  sharp?: boolean;
  /** A core box as its open form has it, for the ticks. */
  unsavedBox?: CoreBoxFields;
  /** Laid exactly over the picture. `scale` is screen points per picture pixel. */
  overlay?: (scale: number) => ReactNode;
}

function gridPath(width: number, height: number): string {
  const lines = Array.from({ length: 40 }, (_, line) => (line * width) / 20);
  return lines.map((at) => `M${at},0V${height}M0,${at}H${width}`).join('');
}

/** A photo or sketch with its marks, as large as fits its parent. A core box's photo has depth ticks. */
export function MarkedPicture({ media, thumbnail, sharp, unsavedBox, overlay }: Props): ReactElement {
  const { uri, failure } = useMediaUri(media.file, thumbnail ? 'thumbnail' : 'original');
  const savedBox = useRecord('coreBox', media.ownerId);
  const box = unsavedBox ?? savedBox;
  const { lengthUnit: unit } = useSettings();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { width, height } = pictureSize(media);
  const em = width / 100;
  const scale = (thumbnail ? Math.max : Math.min)(frame.width / width, frame.height / height);
  const shown = { width: width * scale, height: height * scale };

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {failure ? (
        thumbnail ? (
          <Icon name="alert-circle-outline" tone="warning" size={32} />
        ) : (
          <Banner kind="error" message={failure} />
        )
      ) : (
        <View style={[styles.picture, shown]}>
          {!!uri && <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
          {!!uri && sharp && <SharpImage {...{ uri, width, height, scale }} />}
          <Svg {...shown} viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
            {media.type === 'sketch' && <Rect width={width} height={height} fill={sketchColors.paper} />}
            {media.grid && <Path d={gridPath(width, height)} stroke={sketchColors.grid} strokeWidth={2} />}
            {box && media.tray && !thumbnail && <DepthTicks tray={media.tray} {...{ box, em, unit }} />}
            {media.marks.map((mark, place) => (
              <MarkShape key={place} {...{ mark, width, height, unit }} />
            ))}
          </Svg>
          {overlay?.(scale)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute', overflow: 'hidden' },
});
