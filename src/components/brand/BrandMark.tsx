import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { fontFamilies } from '@/theme/metrics';
import { Column, Row, Text } from '../ui';

/** The icon and the name, which is written the same way in both languages. */
export function BrandMark(): ReactElement {
  return (
    <Row gap="lg" justify="center">
      <Image aria-hidden source={require('../../../assets/brand/icon.png')} style={styles.icon} />
      <Column gap="none">
        <Text style={styles.japaneseName}>杭守</Text>
        <Text color="accent" style={styles.latinName}>
          Kuimori
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { width: 84, height: 84, borderRadius: 18 },
  japaneseName: { fontSize: 42, lineHeight: 52, fontWeight: '700', letterSpacing: 4 },
  latinName: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.numericBold, letterSpacing: 1.5 },
});
