import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { ProgressLine } from '@/components/controls/ProgressLine';

interface Props {
  message: string;
  icon?: IconName;
  /** The share done of what is being waited for. */
  progress?: number;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ message, icon, progress, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={44} tone="hint" />}
      <AppText tone="label" style={styles.message}>
        {message}
      </AppText>
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressLine label={message} progress={progress} />
        </View>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: 40, alignItems: 'center', gap: size.gap },
  message: { maxWidth: 300, textAlign: 'center', lineHeight: 22 },
  progress: { width: 200 },
  actions: { alignSelf: 'stretch', paddingTop: size.gap, gap: size.gap },
});
