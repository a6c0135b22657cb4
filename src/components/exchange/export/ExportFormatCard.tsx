import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS } from '@/domain/exchange/exportFile';
import type { ExportFile } from '@/hooks/exchange/useExportFile';
import { Banner, Card, ChoiceChips } from '../../ui';
import { DiagnosticsBanner } from '../DiagnosticsBanner';
import { UnitChips } from '../UnitChips';

/** The format and unit, with what they cannot carry directly below. */
export function ExportFormatCard({
  file,
  hasContent,
}: {
  file: ExportFile;
  hasContent: boolean;
}): ReactElement {
  const { t } = useTranslation('cad');
  const { settings, updateSettings, losses } = file;
  const diagnostics = hasContent ? losses : undefined;
  return (
    <Card>
      <ChoiceChips
        label={t('export.format')}
        hint={t(`export.formatHints.${settings.format}`)}
        options={EXPORT_FORMAT_NAMES.map((value) => ({ value, label: t(`formats.${value}`) }))}
        value={settings.format}
        onChange={(format) => updateSettings({ format })}
      />
      {EXPORT_FORMATS[settings.format].units.length > 1 && (
        <UnitChips
          value={settings.unit}
          hint={t('export.unitHint')}
          onChange={(unit) => updateSettings({ unit })}
        />
      )}
      {diagnostics && <DiagnosticsBanner title={t('export.losses')} diagnostics={diagnostics} />}
      {diagnostics?.length === 0 && <Banner severity="success" message={t('export.noLosses')} />}
    </Card>
  );
}
