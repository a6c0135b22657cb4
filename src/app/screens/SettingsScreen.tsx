import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModuleEntries } from '@/components/modules/AppModule';
import { LanguageSetting } from '@/components/settings/LanguageSetting';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { Card, Column, DetailRow, ListRow, Page, Row } from '@/components/ui';
import { useDirectory, useMember } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const member = useMember();
  const { organization } = useDirectory();
  const sections = useModuleEntries('settingsSections');
  return (
    <Page title={t('title')} tone="navy">
      <Card title={member.display_name}>
        <Column gap="xs">
          <DetailRow label={t('account.organization')} value={organization.name} />
          <DetailRow label={t('account.email')} value={member.email} />
        </Column>
      </Card>
      <LanguageSetting />
      <Column gap="none">
        {sections.map((SettingsSection, index) => (
          <SettingsSection key={index} />
        ))}
        <ListRow
          icon="info-outline"
          title={t('about.title')}
          description={t('about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </Column>
      <Row>
        <SignOutButton />
      </Row>
    </Page>
  );
}
