import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteList } from '@/components/sites/SiteList';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { IconButton, MainButton, Page } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function SiteListScreen(): ReactElement {
  const { t } = useTranslation(['sites', 'settings']);
  const navigation = useAppNavigation();
  const { organization, roles } = useDirectory();
  // A link to a site mounts this screen below it, where the list would watch every other site.
  const isFocused = useIsFocused();
  const [hasHadFocus, setHasHadFocus] = useState(isFocused);
  if (isFocused && !hasHadFocus) setHasHadFocus(true);
  return (
    <Page
      title={t('title')}
      subtitle={organization.name}
      tone="navy"
      width="wide"
      hasBackButton={false}
      headerActions={
        <>
          <SyncIndicator />
          <IconButton
            icon="settings"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      actions={
        roles.is_admin && (
          <>
            <MainButton
              variant="secondary"
              icon="group"
              label={t('members')}
              onPress={() => navigation.navigate('Members')}
            />
            <MainButton
              icon="add"
              label={t('newSite')}
              onPress={() => navigation.navigate('SiteEditor', {})}
            />
          </>
        )
      }
    >
      {hasHadFocus && <SiteList />}
    </Page>
  );
}
