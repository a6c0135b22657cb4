import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasMinimumRole } from '@/domain/records/roles';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { translateKey } from '@/i18n/messages';
import { type SiteMenuEntry, useModuleEntries } from '../modules/AppModule';
import { Column, ListRow, Section, SplitColumns } from '../ui';

function MenuGroup({ group, children }: PropsWithChildren<Pick<SiteMenuEntry, 'group'>>): ReactElement {
  const { t, i18n } = useTranslation('sites');
  const navigation = useAppNavigation();
  const { sectionRole } = useOpenSite();
  const entries = useModuleEntries('siteMenuEntries').filter(
    (entry) => entry.group === group && hasMinimumRole(sectionRole, entry.minimumRole ?? 'viewer'),
  );
  return (
    <Section title={t(`menu.groups.${group}`)}>
      <Column gap="none">
        {entries.map(({ screen, icon, labelKey, descriptionKey }) => (
          <ListRow
            key={screen}
            testID={`menu-${screen}`}
            icon={icon}
            title={translateKey(i18n, labelKey)}
            description={translateKey(i18n, descriptionKey)}
            onPress={() => navigation.navigate(screen as never)}
          />
        ))}
        {children}
      </Column>
    </Section>
  );
}

export function SiteMenu(): ReactElement {
  const { t } = useTranslation(['sites', 'settings']);
  const navigation = useAppNavigation();
  const { site } = useOpenSite();
  const { roles } = useDirectory();
  return (
    <SplitColumns
      left={
        <>
          <MenuGroup group="survey" />
          <MenuGroup group="boundary" />
        </>
      }
      right={
        <>
          <MenuGroup group="data" />
          <MenuGroup group="site">
            {roles.is_admin && (
              <ListRow
                icon="edit-location-alt"
                title={t('menu.editSite')}
                description={t('menu.editSiteDescription')}
                onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
              />
            )}
            <ListRow
              icon="settings"
              title={t('settings:title')}
              description={t('settings:description')}
              onPress={() => navigation.navigate('Settings')}
            />
          </MenuGroup>
        </>
      }
    />
  );
}
