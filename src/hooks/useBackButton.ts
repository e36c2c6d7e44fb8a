import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while the caller's screen is in front. The caller mounted last wins. */
export function useBackButton(onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  const take = useEffectEvent((): boolean => {
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => take());
    return () => listener.remove();
  }, []);
}
