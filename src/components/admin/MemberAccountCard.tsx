import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminApi, useCommandAction } from '@/hooks/admin/useAdminApi';
import { useSendInvitation } from '@/hooks/admin/useSendInvitation';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Member } from '@/types/directory';
import { Button, Card, IconButton, NameDialog, Row, SwitchRow, Text } from '../ui';

export function MemberAccountCard({
  member,
  onRemoved,
}: {
  member: Member;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { changeDirectory } = useAdminApi();
  const { members } = useDirectory();
  const adminChange = useCommandAction();
  const removal = useCommandAction();
  const invitation = useAsyncAction(useSendInvitation());
  const [isRenaming, setIsRenaming] = useState(false);
  const { id: member_id, display_name: name } = member;
  const isLastAdmin = !members.some(({ id, is_admin }) => is_admin && id !== member_id);
  const isDisabled = adminChange.isDisabled || removal.isDisabled;

  function setAdmin(is_admin: boolean): Promise<void> {
    const change = is_admin ? 'promotion' : 'demotion';
    const confirmation = {
      title: t(`members.${change}.title`, { name }),
      message: t(`members.${change}.message`),
      confirmLabel: t(`members.${change}.confirm`),
    };
    return adminChange.run({ type: 'set_admin', member_id, is_admin }, { confirmation });
  }

  function removeMember(): Promise<void> {
    const confirmation = {
      title: t('members.removal.title', { name }),
      message: t('members.removal.message'),
      confirmLabel: t('members.removal.confirm'),
      isDestructive: true,
    };
    return removal.run({ type: 'remove_member', member_id }, { confirmation, onSuccess: onRemoved });
  }

  return (
    <Card
      title={name}
      actions={
        <IconButton
          icon="edit"
          color="accent"
          label={t('common:actions.rename')}
          isDisabled={isDisabled}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      <Text selectable color="mutedText">
        {member.email}
      </Text>
      <SwitchRow
        label={t('members.admin')}
        description={t('members.adminDescription')}
        isChecked={member.is_admin}
        isDisabled={isDisabled || isLastAdmin}
        onChange={setAdmin}
      />
      {isLastAdmin && (
        <Text variant="secondary" color="mutedText">
          {t('errors.lastAdmin')}
        </Text>
      )}
      <Row canWrap>
        <Button
          isFlexible
          variant="secondary"
          icon="mail-outline"
          label={t('invitation.resend')}
          isBusy={invitation.isBusy}
          isDisabled={isDisabled}
          onPress={() => invitation.run(member_id)}
        />
        <Button
          isFlexible
          variant="danger"
          icon="person-remove"
          label={t('members.remove')}
          isBusy={removal.isBusy}
          isDisabled={isDisabled || isLastAdmin}
          onPress={removeMember}
        />
      </Row>
      {isRenaming && (
        <NameDialog
          title={t('common:actions.rename')}
          label={t('members.name')}
          initialName={name}
          onSubmit={(display_name) => changeDirectory({ type: 'rename_member', member_id, display_name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
