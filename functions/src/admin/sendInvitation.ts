import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain/AppError';
import { invitationRequestSchema } from '@/types/admin';
import { consumeMailQuota } from '../mail/mailQuota';
import { buildInvitationMail } from '../mail/mailTemplates';
import { MAIL_SECRETS, sendMail } from '../mail/sendMail';
import { defineCallable, firestore } from '../shared';
import { readWebAppOrigins } from '../shared/settings';
import { requireAdmin } from './requireAdmin';

export const sendInvitation = defineCallable(
  invitationRequestSchema,
  async ({ member_id, language }, request): Promise<void> => {
    const { id: callerId, org_id } = await requireAdmin(request);
    const [organization, inviter, member] = await firestore.getAll(
      firestore.doc(`orgs/${org_id}`),
      firestore.doc(`orgs/${org_id}/members/${callerId}`),
      firestore.doc(`orgs/${org_id}/members/${member_id}`),
    );
    const email: string | null | undefined = member.get('email');
    if (!email) throw new AppError('admin:memberNotFound');
    const minutes = await consumeMailQuota('invitation', email);
    if (minutes > 0) throw new AppError('admin:tooManyInvitations', { minutes });

    const mail = buildInvitationMail(language, {
      organizationName: organization.get('name'),
      inviterName: inviter.get('display_name'),
      memberName: member.get('display_name'),
      email,
      appUrl: readWebAppOrigins()[0],
    });
    try {
      await sendMail(email, mail);
    } catch (error) {
      logger.error(`Sending the invitation to member ${member_id} failed`, error);
      throw new AppError('admin:invitationFailed', { email });
    }
  },
  { secrets: MAIL_SECRETS },
);
