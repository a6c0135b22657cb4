import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/components/admin/AdminPage';
import { MemberDetails } from '@/components/admin/MemberDetails';
import { useAppNavigation, useRouteParams } from '@/hooks/navigation/useAppNavigation';

export function MemberScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { memberId } = useRouteParams<'Member'>();
  return (
    <AdminPage title={t('members.detailsTitle')}>
      <MemberDetails memberId={memberId} onRemoved={() => navigation.popTo('Members')} />
    </AdminPage>
  );
}
