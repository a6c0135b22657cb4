import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useMapEvent } from './useMapEvent';

/**
 * Keys are values of `KeyboardEvent.key`, with letters in upper case and `Ctrl+` for Ctrl or Command. Android's back
 * button also runs the `Escape` action, so that it closes a panel before it closes the site and its receiver link.
 */
export function useMapShortcuts(actions: Record<string, (() => unknown) | undefined>): void {
  const navigation = useNavigation();
  useMapEvent('key', ({ key, hasModifier }) => actions[hasModifier ? `Ctrl+${key}` : key]?.());

  const handleBackPress = useEffectEvent(() => {
    if (!actions.Escape || !navigation.isFocused()) return false;
    actions.Escape();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
