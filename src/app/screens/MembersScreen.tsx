import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AdminPage } from '@/components/admin/AdminPage';
import { InviteMemberButton } from '@/components/admin/InviteMemberButton';
import { MemberDetails } from '@/components/admin/MemberDetails';
import { MemberList } from '@/components/admin/MemberList';
import { Row } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { organization, roles } = useDirectory();
  const isWide = useLayoutSize() !== 'phone';
  const [selectedId, setSelectedId] = useState(roles.id);
  const showMember = (memberId: string): void =>
    isWide ? setSelectedId(memberId) : navigation.navigate('Member', { memberId });
  return (
    <AdminPage
      title={t('members.title')}
      subtitle={organization.name}
      width="wide"
      isScrollable={false}
      actions={<InviteMemberButton variant="primary" onCreated={showMember} />}
    >
      <Row isFlexible align="stretch" gap="xl">
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.column}>
          <MemberList selectedId={isWide ? selectedId : undefined} onSelect={showMember} />
        </ScrollView>
        {isWide && (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.column}>
            <MemberDetails memberId={selectedId} onRemoved={() => setSelectedId(roles.id)} />
          </ScrollView>
        )}
      </Row>
    </AdminPage>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
