import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHasLowResolution } from '@/hooks/receiver/useGnssSolution';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme/metrics';
import { Icon, Text, Touchable } from '../ui';
import { SEVERITY_APPEARANCE } from '../ui/severity';
import { LINK_APPEARANCE } from './linkAppearance';

/** Shows the state of the link, marks a problem that needs the user, and opens the Receiver screen. */
export function ReceiverButton(): ReactElement {
  const { t } = useTranslation('receiver');
  const navigation = useAppNavigation();
  const { receiver } = useServices();
  const { status } = useObservable(receiver.linkState);
  const hasNtripError = useObservable(receiver.ntripState)?.error !== undefined;
  const hasWriteFailure = useObservable(receiver.hasWriteFailure);
  const hasWarning = useHasLowResolution() || hasNtripError || hasWriteFailure;
  const { icon, severity } = LINK_APPEARANCE[status];
  const color = SEVERITY_APPEARANCE[hasWarning ? 'warning' : severity].content;
  const stateText = hasWarning ? t('needsAttention') : t(`link.${status}`);
  return (
    <Touchable
      testID="receiver-button"
      aria-label={`${t('title')}: ${stateText}`}
      onPress={() => navigation.navigate('Receiver')}
      style={styles.button}
    >
      <Icon name={hasWarning ? 'warning' : icon} color={color} />
      <View>
        <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.title}>
          {t('title')}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.2} color={color}>
          {stateText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  title: { fontWeight: '700' },
});
