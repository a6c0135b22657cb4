import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteMenu } from '@/components/site/SiteMenu';
import { Page } from '@/components/ui';
import { useOpenSite } from '@/hooks/site/useOpenSite';

export function SiteMenuScreen(): ReactElement {
  const { t } = useTranslation('sites');
  const { site, section } = useOpenSite();
  return (
    <Page title={t('menu.title')} subtitle={`${site.name} / ${section.name}`} tone="navy" width="wide">
      <SiteMenu />
    </Page>
  );
}
