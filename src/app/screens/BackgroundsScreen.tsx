import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackgroundCard, ImageBackgroundCard } from '@/components/backgrounds/BackgroundCard';
import { Column, EmptyState, Icon, ListRow, Page, Section, SplitColumns, Text } from '@/components/ui';
import { listImageBackgrounds } from '@/domain/backgrounds/imageBackgrounds';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';

const TYPE_ICONS = { ortho: 'satellite', basemap: 'architecture', parcel: 'dashboard' } as const;

function BackgroundList(): ReactElement {
  const { t } = useTranslation('backgrounds');
  const { canEditSite } = useOpenSite();
  const backgrounds = useSiteRecords('backgrounds');
  if (backgrounds.length === 0)
    return (
      <EmptyState
        icon="layers"
        title={t('empty.title')}
        message={t(canEditSite ? 'empty.editor' : 'empty.viewer')}
      />
    );
  return (
    <>
      {listImageBackgrounds(backgrounds)
        .reverse()
        .map((background) => (
          <ImageBackgroundCard key={background.id} background={background} />
        ))}
      {backgrounds
        .filter(({ type }) => type === 'parcel')
        .map((background) => (
          <BackgroundCard
            key={background.id}
            background={background}
            thumbnail={<Icon name={TYPE_ICONS.parcel} color="mutedText" />}
          />
        ))}
      <Text variant="secondary" color="mutedText">
        {t('layerPanelHint')}
      </Text>
    </>
  );
}

function AddOptions(): ReactElement {
  const { t } = useTranslation('backgrounds');
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const renderOption = (
    type: keyof typeof TYPE_ICONS,
    screen: 'AddOrthomosaic' | 'AddSitePlan' | 'Import',
  ): ReactElement => (
    <ListRow
      icon={TYPE_ICONS[type]}
      title={t(`add.${type}.title`)}
      description={t(`add.${type}.description`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Section title={t('add.title')}>
      <Column gap="none">
        {renderOption('ortho', 'AddOrthomosaic')}
        {renderOption('basemap', 'AddSitePlan')}
        {canEditSection && renderOption('parcel', 'Import')}
      </Column>
    </Section>
  );
}

export function BackgroundsScreen(): ReactElement {
  const { t } = useTranslation('backgrounds');
  const { site, canEditSite } = useOpenSite();
  return (
    <Page title={t('title')} subtitle={site.name} width={canEditSite ? 'wide' : 'narrow'}>
      {canEditSite ? <SplitColumns left={<BackgroundList />} right={<AddOptions />} /> : <BackgroundList />}
    </Page>
  );
}
