import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a screen that has lost its record, as soon as it is in front. */
export function useCloseWhenDeleted(deleted: boolean): void {
  const navigation = useNavigation();
  const closes = useIsFocused() && deleted;
  useEffect(() => {
    if (closes) navigation.goBack();
  }, [closes, navigation]);
}
