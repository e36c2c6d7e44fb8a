import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Icon } from '@/components/Icon';
import { useProject } from '@/hooks/useProject';
import { projectFileUri } from '@/storage/projectFiles';

interface Props {
  file: string | null | undefined;
  /** Given, the whole photo is shown, as wide as there is room. Otherwise it is a card's thumbnail. */
  label?: string;
}

export function ReferencePhoto({ file, label }: Props): ReactElement {
  const project = useProject();
  const [found, setFound] = useState<{ file: string; uri: string }>();
  useEffect(() => {
    let wanted = true;
    if (file)
      projectFileUri(project, file).then(
        (uri) => wanted && setFound({ file, uri }),
        () => undefined,
      );
    return () => void (wanted = false);
  }, [project, file]);

  return (
    <View aria-hidden={!label} style={[styles.frame, label ? styles.whole : styles.thumbnail]}>
      {found && found.file === file ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri: found.uri }}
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
