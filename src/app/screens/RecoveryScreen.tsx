import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Text } from '@/components/ui';
import { usePalette } from '@/theme/usePalette';

interface RecoveryScreenProps {
  errorMessage: string;
  onRecover: () => void;
}

export function RecoveryScreen({ errorMessage, onRecover }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { background } = usePalette();
  return (
    <Column isFlexible style={{ backgroundColor: background }}>
      <EmptyState icon="error-outline" title={t('recovery.title')} message={t('recovery.message')}>
        <Button label={t('recovery.action')} onPress={onRecover} />
        <Text selectable variant="caption" color="mutedText" numberOfLines={4}>
          {errorMessage}
        </Text>
      </EmptyState>
    </Column>
  );
}
