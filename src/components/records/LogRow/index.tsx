import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Tappable } from '@/components/controls/Tappable';
import { FlagLine } from '@/components/records/FlagLine';

interface Props {
  /** The cells, as a screen reader says them. */
  spoken: string[];
  remarks: { message: string; faulty: boolean }[];
  onPress: () => void;
  children: ReactNode;
}

/** A row of one of a hole's tables, with its flags below the cells. */
export function LogRow({ spoken, remarks, onPress, children }: Props): ReactElement {
  const label = [...spoken, ...remarks.map(({ message }) => message)].join(', ');
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.row}>
      {children}
      {remarks.map(({ message, faulty }, index) => (
        <FlagLine key={index} message={message} faulty={faulty} />
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    paddingVertical: 8,
    justifyContent: 'center',
    gap: 6,
    borderRadius: 4,
    backgroundColor: palette.card,
  },
});
