import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSiteTab } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useStartTinTool } from '@/hooks/tin/useStartTinTool';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Button } from '../ui';

export function BuildTinButton({ points }: { points: SurveyPoint[] }): ReactElement | null {
  const { t } = useTranslation('tin');
  const { canEditSection } = useOpenSite();
  const startTinTool = useStartTinTool();
  const showSiteTab = useShowSiteTab();

  function openTinTool(): void {
    startTinTool(points.map(({ id }) => id));
    showSiteTab('Map');
  }

  if (!canEditSection || points.length < 3) return null;
  return <Button isFlexible variant="secondary" icon="terrain" label={t('build')} onPress={openTinTool} />;
}
