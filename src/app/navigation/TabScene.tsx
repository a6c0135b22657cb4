import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, an inactive tab stays behind the active one, where the Tab key would reach its controls. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const webProps = Platform.select<object>({ web: { inert: !useIsFocused() } });
  return (
    <View {...webProps} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
