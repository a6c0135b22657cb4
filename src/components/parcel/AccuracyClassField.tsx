import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAccuracyClass } from '@/domain/parcel/tolerances';
import { useCoordinateSettings } from '@/hooks/measurement/useCoordinateSettings';
import { useAccuracyClass } from '@/hooks/parcel/useLots';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useNotifications } from '@/hooks/useNotifications';
import { ACCURACY_CLASSES } from '@/types/records/lot';
import { SelectField } from '../ui';

const OPTIONS = ACCURACY_CLASSES.map((value) => ({ value, label: formatAccuracyClass(value) }));

export function AccuracyClassField(): ReactElement {
  const { t } = useTranslation('parcel');
  const { canEditSite } = useOpenSite();
  const { showError } = useNotifications();
  const { saveSettings } = useCoordinateSettings();
  return (
    <SelectField
      label={t('checks.accuracyClass')}
      hint={t('checks.accuracyClassHint')}
      options={OPTIONS}
      value={useAccuracyClass()}
      isDisabled={!canEditSite}
      onChange={(accuracy_class) => saveSettings({ accuracy_class }).catch(showError)}
    />
  );
}
