import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Sheet } from '@/components/controls/Sheet';

import { OptionRow, PickerList, type PickerListProps } from './PickerList';

interface Props<T> extends PickerListProps<T> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 8;

/** The choices of a picker. It closes as one is taken. */
export function PickerSheet<T>({
  visible,
  title,
  onClose,
  onPick,
  offersFor,
  ...list
}: Props<T>): ReactElement {
  const searchable = list.options.length > MOST_WITHOUT_SEARCH || !!offersFor;

  function close(): void {
    Keyboard.dismiss();
    onClose();
  }

  function pick(picked: T): void {
    close();
    onPick(picked);
  }

  const closingOffersFor: Props<T>['offersFor'] = (typed) =>
    (offersFor?.(typed) ?? []).map((offer) => ({
      ...offer,
      onPress: () => {
        close();
        offer.onPress();
      },
    }));

  return (
    <Sheet visible={visible} title={title} onClose={close} scroll={!searchable}>
      {searchable ? (
        <PickerList {...list} offersFor={closingOffersFor} onPick={pick} />
      ) : (
        <View>
          {list.options.map((option) => (
            <OptionRow key={String(option.value)} option={option} value={list.value} onPick={pick} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
