import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Text } from '@/components/ui';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface RecoveryScreenProps {
  errorMessage: string;
  onRecover: () => void;
}

export function RecoveryScreen({ errorMessage, onRecover }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { background } = usePalette();
  return (
    <ScrollView style={{ backgroundColor: background }} contentContainerStyle={styles.content}>
      <EmptyState icon="error-outline" title={t('recovery.title')} message={t('recovery.message')}>
        <Button label={t('recovery.action')} onPress={onRecover} />
        <Card style={styles.details}>
          <Text variant="label">{t('recovery.details')}</Text>
          <Text selectable variant="caption" color="mutedText">
            {errorMessage}
          </Text>
        </Card>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  details: { width: '100%', maxWidth: 420, gap: spacing.xs, marginTop: spacing.xl },
});
