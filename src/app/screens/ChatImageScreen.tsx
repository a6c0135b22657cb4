import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaImage } from '@/components/media/MediaImage';
import { ZoomableView } from '@/components/media/ZoomableView';
import { Page } from '@/components/ui';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';

export function ChatImageScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { storagePath } = useRouteParams<'ChatImage'>();
  return (
    <Page title={t('image')} tone="navy" width="full" isScrollable={false}>
      <ZoomableView>
        <MediaImage path={storagePath} label={t('image')} fit="contain" />
      </ZoomableView>
    </Page>
  );
}
