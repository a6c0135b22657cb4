import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextProps, View } from 'react-native';
import { formatSigma, getAccuracyReadout } from '@/domain/gnss/accuracyReadout';
import { useGnssSolution } from '@/hooks/receiver/useGnssSolution';
import { brandColors } from '@/theme/colors';
import { fontFamilies, radii, spacing } from '@/theme/metrics';
import { Icon, Text } from '../ui';
import { FIX_APPEARANCE } from './fixAppearance';

const MAX_DISPLAYED_AGE_SECONDS = 99;

/** The badge has a fixed size, so that the footer never moves. The Receiver screen has the same values in scalable text. */
function BadgeText(props: TextProps): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1} {...props} />;
}

/** Fix type, accuracy with its source, and correction delay. It is the only part of its frame that follows the solution. */
export function AccuracyBadge(): ReactElement {
  const { t } = useTranslation('receiver');
  const { status, sigmaH, sigmaV, basis, delay } = getAccuracyReadout(useGnssSolution());
  const { color, icon } = FIX_APPEARANCE[status];
  const descriptions = [
    t(`fix.${status}`),
    basis && t(`basis.${basis}`),
    sigmaH !== undefined &&
      t('badge.accuracy', { horizontal: formatSigma(sigmaH), vertical: formatSigma(sigmaV) }),
    delay && t('badge.delay', { seconds: Math.ceil(delay.ageSeconds) }),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.filter(Boolean).join(', ')}
      testID="accuracy-badge"
      style={styles.badge}
    >
      <View testID="fix-status" style={[styles.statusPanel, { backgroundColor: color }]}>
        <View style={styles.line}>
          <Icon name={basis === 'phone' ? 'smartphone' : icon} size={17} color={brandColors.navy} />
          <BadgeText style={styles.status}>{t(`fix.${status}`)}</BadgeText>
        </View>
        <View style={styles.line}>
          {basis && <BadgeText style={styles.caption}>{t(`basis.${basis}`)}</BadgeText>}
          {delay && (
            <View testID="correction-delay" style={styles.delay}>
              <Icon name="schedule" size={13} color={brandColors.amber} />
              <BadgeText style={[styles.caption, styles.age]}>
                {Math.min(Math.ceil(delay.ageSeconds), MAX_DISPLAYED_AGE_SECONDS)}s
              </BadgeText>
            </View>
          )}
        </View>
      </View>
      <View style={styles.sigmaPanel}>
        <BadgeText style={styles.sigma}>H {formatSigma(sigmaH)}</BadgeText>
        <BadgeText style={styles.sigma}>V {formatSigma(sigmaV)}</BadgeText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 192,
    height: 48,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: brandColors.navy,
  },
  statusPanel: { width: 98, alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  status: { fontSize: 17, lineHeight: 21, fontWeight: '800', color: brandColors.navy },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '700', color: brandColors.navy },
  delay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 2,
    borderRadius: radii.chip,
    backgroundColor: brandColors.navy,
  },
  age: { color: brandColors.amber },
  sigmaPanel: { flex: 1, justifyContent: 'center', paddingLeft: spacing.sm },
  sigma: {
    fontSize: 16,
    lineHeight: 20,
    fontFamily: fontFamilies.numericBold,
    fontVariant: ['tabular-nums'],
    color: brandColors.white,
  },
});
