import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Text } from '@/components/ui';
import { ToneContext } from '@/theme/usePalette';

interface RecoveryScreenProps {
  errorMessage: string;
  onRecover: () => void;
}

export function RecoveryScreen({ errorMessage, onRecover }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToneContext value="navy">
      <EmptyState icon="error-outline" title={t('recovery.title')} message={t('recovery.message')}>
        <Button label={t('recovery.action')} onPress={onRecover} />
        <Text selectable variant="caption" color="mutedText" numberOfLines={4}>
          {errorMessage}
        </Text>
      </EmptyState>
    </ToneContext>
  );
}
