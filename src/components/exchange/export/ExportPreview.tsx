import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportContent } from '@/domain/exchange/exportDrawing';
import type { ExportFile } from '@/hooks/exchange/useExportFile';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { Banner, Card, Column, DetailRow } from '../../ui';
import { DrawingPreview } from '../DrawingPreview';
import { EntityCountList } from '../EntityCountList';

export function ExportPreview({
  content: { drawing, bounds, counts },
  file,
}: {
  content: ExportContent;
  file: ExportFile;
}): ReactElement {
  const { t } = useTranslation('cad');
  const zone = useOpenSite().site.plane_zone;
  if (!bounds) return <Banner severity="info" message={t('errors.noLayers')} />;
  const byteCount = file.output?.bytes.length;
  return (
    <>
      {file.isLocalFrame && <Banner severity="warning" message={t('export.localFrameNotice')} />}
      <Card title={file.fileName}>
        <DrawingPreview drawing={drawing} bounds={bounds} />
        <EntityCountList counts={counts} />
        <Column gap="none">
          <DetailRow
            label={t('export.frame')}
            value={file.isLocalFrame ? t('export.localFrame') : t('export.jgdFrame', { zone })}
          />
          <DetailRow label={t('unit.label')} value={t(`unit.${file.settings.unit}`)} />
          <DetailRow
            label={t('export.size')}
            isNumeric
            value={
              byteCount === undefined ? '—' : t('export.kilobytes', { total: Math.ceil(byteCount / 1024) })
            }
          />
        </Column>
      </Card>
    </>
  );
}
