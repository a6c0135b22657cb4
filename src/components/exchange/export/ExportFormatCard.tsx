import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS } from '@/domain/exchange/exportFile';
import type { ExportFile } from '@/hooks/exchange/useExportFile';
import { Banner, Card, ChoiceChips, SwitchRow } from '../../ui';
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
  const { format, unit } = settings;
  return (
    <Card>
      <ChoiceChips
        label={t('export.format')}
        hint={t(`export.formatHints.${format}`)}
        options={EXPORT_FORMAT_NAMES.map((value) => ({ value, label: t(`formats.${value}`) }))}
        value={format}
        onChange={(value) => updateSettings({ format: value })}
      />
      <UnitChips
        units={EXPORT_FORMATS[format].units}
        value={unit}
        hint={t(`export.unitHints.${format}`)}
        onChange={(value) => updateSettings({ unit: value })}
      />
      {format === 'landxml' && file.content.latestValue?.hasPipes && (
        <SwitchRow
          label={t('export.pipeInverts.label')}
          description={t('export.pipeInverts.hint')}
          isChecked={file.hasPipeInverts}
          onChange={file.setHasPipeInverts}
        />
      )}
      {diagnostics && <DiagnosticsBanner title={t('export.losses')} diagnostics={diagnostics} />}
      {diagnostics?.length === 0 && <Banner severity="success" message={t('export.noLosses')} />}
    </Card>
  );
}
