import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FrameCard } from '@/components/coordinates/FrameCard';
import { HeightsCard } from '@/components/coordinates/HeightsCard';
import { OutdatedShiftBanner } from '@/components/coordinates/OutdatedShiftBanner';
import { ParameterFilesCard } from '@/components/coordinates/ParameterFilesCard';
import { ShiftCard } from '@/components/coordinates/ShiftCard';
import { Banner, Page, SplitColumns } from '@/components/ui';
import { useOpenSite } from '@/hooks/site/useOpenSite';

export function CoordinateSettingsScreen(): ReactElement {
  const { t } = useTranslation('coordinates');
  const { site, canEditSite } = useOpenSite();
  return (
    <Page title={t('title')} subtitle={site.name} tone="navy" width="wide">
      {!canEditSite && <Banner severity="info" message={t('readOnly')} />}
      <OutdatedShiftBanner />
      <SplitColumns
        left={
          <>
            <FrameCard />
            <ParameterFilesCard />
          </>
        }
        right={
          <>
            <ShiftCard />
            <HeightsCard />
          </>
        }
      />
    </Page>
  );
}
