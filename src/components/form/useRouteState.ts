import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** State that is kept with the route's params, which a draft brings back after a kill. */
export function useRouteState<T>(name: string): [T | undefined, (value: T) => void] {
  type Params = Record<string, T | undefined>;
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const [value, setValue] = useState((useRoute().params as Params | undefined)?.[name]);
  useEffect(() => {
    if (value !== undefined) navigation.setParams({ [name]: value });
  }, [name, value, navigation]);
  return [value, setValue];
}
