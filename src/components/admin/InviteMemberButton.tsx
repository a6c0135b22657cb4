import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAdminApi, useIsOffline } from '@/hooks/admin/useAdminApi';
import { useSendInvitation } from '@/hooks/admin/useSendInvitation';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { memberFieldsSchema } from '@/types/admin';
import { CheckboxRow, FormDialog, FormTextField, MainButton } from '../ui';

interface InvitationProps {
  onCreated?: (memberId: string) => void;
}

function InvitationDialog({ onCreated, onClose }: InvitationProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('admin');
  const { changeDirectory } = useAdminApi();
  const sendInvitation = useSendInvitation();
  const form = useSchemaForm(memberFieldsSchema, { display_name: '', email: '', is_admin: false });
  const { field: adminField } = useController({ control: form.control, name: 'is_admin' });

  async function inviteMember(fields: z.infer<typeof memberFieldsSchema>): Promise<void> {
    const memberId = (await changeDirectory({ type: 'create_member', ...fields })).created_id!;
    await sendInvitation(memberId);
    onCreated?.(memberId);
  }

  return (
    <FormDialog
      title={t('invitation.title')}
      submitLabel={t('invitation.send')}
      form={form}
      onSubmit={inviteMember}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('members.name')}
        autoCapitalize="words"
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('members.email')}
        hint={t('invitation.emailHint')}
        inputMode="email"
        autoComplete="off"
        autoCorrect={false}
      />
      <CheckboxRow
        label={t('members.admin')}
        description={t('members.adminDescription')}
        isChecked={adminField.value}
        onChange={adminField.onChange}
      />
    </FormDialog>
  );
}

export function InviteMemberButton({
  variant,
  onCreated,
}: InvitationProps & { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation('admin');
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MainButton
        variant={variant}
        icon="person-add"
        label={t('invitation.title')}
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvitationDialog onCreated={onCreated} onClose={() => setIsOpen(false)} />}
    </>
  );
}
