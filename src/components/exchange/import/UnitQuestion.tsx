import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReview } from '@/hooks/exchange/useImportReview';
import { translateDiagnostic } from '@/i18n/messages';
import { Banner, Button } from '../../ui';

/** Shown while neither the file nor the site tells the unit. */
export function UnitQuestion({
  review: { settings, updateChoices },
}: {
  review: ImportReview;
}): ReactElement | null {
  const { t, i18n } = useTranslation('cad');
  if (!settings?.unitQuestion) return null;
  return (
    <Banner
      severity="warning"
      title={t('unit.question')}
      message={translateDiagnostic(i18n, settings.unitQuestion)}
      actions={(['m', 'mm'] as const).map((unit) => (
        <Button
          key={unit}
          variant="secondary"
          label={t(`unit.${unit}`)}
          onPress={() => updateChoices({ unit })}
        />
      ))}
      testID="unit-question"
    />
  );
}
