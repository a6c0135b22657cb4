import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  EmptyState,
  ErrorBanner,
  MainButton,
  Page,
  SelectField,
  SplitColumns,
  Text,
} from '@/components/ui';
import { getScopeRole } from '@/domain/records/roles';
import { listScopeMembers } from '@/domain/records/scopeMembers';
import { getScopeKey, ORGANIZATION_SCOPE, parseScopeKey } from '@/domain/records/scopes';
import { useDirectory, useMemberName } from '@/hooks/directory/useDirectory';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useOwnerCounts } from '@/hooks/sync/useOwnerCounts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { transferOwnership } from '@/services/sync/transferOwnership';
import type { RecordScope } from '@/types/records/table';

interface Selection {
  scope: RecordScope;
  fromId?: string;
  toId?: string;
}

export function TransferOwnershipScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { firebase } = useServices();
  const { requestConfirmation, showToast } = useNotifications();
  const { site, sections, sectionScope, siteScope, sectionRole, siteRole } = useOpenSite();
  const directory = useDirectory();
  const getMemberName = useMemberName();
  const isOffline = useObservable(useMemberSession().connection) === 'offline';
  const [{ scope, fromId, toId }, setSelection] = useState<Selection>({
    scope: sectionRole === 'manager' ? sectionScope : siteScope,
  });
  const ownerCounts = useOwnerCounts(scope);
  const scopeOptions = [
    ...sections.map(({ id, name }) => ({ site_id: site.id, section_id: id, label: name })),
    { ...siteScope, label: t('transfer.siteScope') },
    ...(directory.roles.is_admin ? [{ ...ORGANIZATION_SCOPE, label: t('transfer.organizationScope') }] : []),
  ]
    .filter((option) => getScopeRole(directory.roles, option) === 'manager')
    .map((option) => ({ value: getScopeKey(option), label: option.label }));

  const transfer = useAsyncAction(async () => {
    if (fromId === undefined || toId === undefined) return;
    const isConfirmed = await requestConfirmation({
      title: t('transfer.confirmTitle'),
      message: t('transfer.confirmMessage', {
        from: getMemberName(fromId),
        to: getMemberName(toId),
        count: ownerCounts.get(fromId) ?? 0,
      }),
      confirmLabel: t('transfer.action'),
    });
    if (!isConfirmed) return;
    const count = await transferOwnership(firebase, { ...scope, from_member_id: fromId, to_member_id: toId });
    setSelection({ scope });
    showToast(t('transfer.done', { count }));
  });

  if (siteRole !== 'manager') {
    return (
      <Page title={t('transfer.title')} subtitle={site.name}>
        <EmptyState icon="lock-outline" title={t('errors.managerRequired')} />
      </Page>
    );
  }
  return (
    <Page
      title={t('transfer.title')}
      subtitle={site.name}
      actions={
        <MainButton
          icon="swap-horiz"
          label={t('transfer.action')}
          isBusy={transfer.isBusy}
          isDisabled={isOffline || toId === undefined}
          onPress={transfer.run}
        />
      }
    >
      <Text color="mutedText">{t('transfer.description')}</Text>
      {isOffline && <Banner severity="warning" message={t('transfer.offline')} />}
      <Card>
        <SelectField
          label={t('transfer.scope')}
          options={scopeOptions}
          value={getScopeKey(scope)}
          onChange={(key) => setSelection({ scope: parseScopeKey(key) })}
        />
        {ownerCounts.size === 0 ? (
          <EmptyState icon="inventory-2" title={t('transfer.empty')} />
        ) : (
          <SplitColumns
            left={
              <SelectField
                label={t('transfer.from')}
                options={[...ownerCounts].map(([id, count]) => ({
                  value: id,
                  label: t('transfer.owner', { name: getMemberName(id), count }),
                }))}
                value={fromId}
                onChange={(id) => setSelection({ scope, fromId: id })}
              />
            }
            right={
              <SelectField
                label={t('transfer.to')}
                hint={t('transfer.toHint')}
                options={listScopeMembers(directory, scope, 'editor')
                  .filter(({ id }) => id !== fromId)
                  .map(({ id, display_name }) => ({ value: id, label: display_name }))}
                value={toId}
                isDisabled={fromId === undefined}
                onChange={(id) => setSelection({ scope, fromId, toId: id })}
              />
            }
          />
        )}
      </Card>
      <ErrorBanner error={transfer.error} />
    </Page>
  );
}
