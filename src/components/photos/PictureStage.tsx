import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palettes } from '@/theme/colors';
import { ToneContext } from '@/theme/usePalette';

/** The dark area behind a picture, in both colour schemes. */
export function PictureStage({
  isCentered,
  ...props
}: Omit<ViewProps, 'style'> & { isCentered?: boolean }): ReactElement {
  return (
    <ToneContext value="navy">
      <View {...props} style={[styles.stage, isCentered && styles.centered]} />
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palettes.dark.background },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
