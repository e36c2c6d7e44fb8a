import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

interface Props {
  label: string;
  /** The share done, 0 to 1. Leave it out where that is not known. */
  progress?: number;
}

export function ProgressLine({ label, progress }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <ProgressBar
        aria-label={label}
        aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
        indeterminate={progress === undefined}
        progress={progress}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', height: 8, borderRadius: 4 } });
