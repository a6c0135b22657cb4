import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { AppError } from '@/domain/AppError';
import { FORMAT_VERSION } from '@/types/directory';
import {
  NATIVE_REDIRECT_URI,
  REDIRECT_PATH,
  type StartSignInRequest,
  startSignInRequestSchema,
  type StartSignInResponse,
} from '@/types/signIn';
import { getMemberEmailReference } from '../directory/memberEmails';
import { buildSignInMail } from '../mail/mailTemplates';
import { consumeMailQuota } from '../mail/mailQuota';
import { MAIL_SECRETS, sendMail } from '../mail/sendMail';
import { defineCallable } from '../shared';
import { readSettings, readWebAppOrigins, secureUrlSchema } from '../shared/settings';
import { CODE_LENGTH, createRandomToken, getSignInRequestReference, hashSecret } from './signInRequests';

const CODE_LIFETIME_MS = 10 * 60_000;
const REQUEST_RETENTION_MS = 60 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

const pageSettingsSchema = z.object({ SIGN_IN_PAGE_URL: secureUrlSchema });

function isAllowedRedirectUri(redirectUri: string): boolean {
  const webRedirectUris = readWebAppOrigins().map((origin) => `${origin}/${REDIRECT_PATH}`);
  return [NATIVE_REDIRECT_URI, ...webRedirectUris].includes(redirectUri);
}

async function mailSignInCode({
  email,
  language,
  ...authorizationParameters
}: StartSignInRequest): Promise<StartSignInResponse> {
  const { SIGN_IN_PAGE_URL } = readSettings(pageSettingsSchema);
  if (!isAllowedRedirectUri(authorizationParameters.redirect_uri))
    throw new AppError('auth:invalidRedirectUri');
  const memberEmail = (await getMemberEmailReference(email).get()).data();
  if (!memberEmail) throw new AppError('auth:accountNotFound');
  const minutes = await consumeMailQuota('sign_in', email);
  if (minutes > 0) throw new AppError('auth:tooManyRequests', { minutes });

  const requestId = createRandomToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const now = Date.now();
  await getSignInRequestReference(requestId).create({
    ...authorizationParameters,
    format_version: FORMAT_VERSION,
    member_id: memberEmail.member_id,
    stage: 'mailed_code',
    secret_hash: hashSecret(requestId, code),
    expires_at: now + CODE_LIFETIME_MS,
    remaining_attempt_count: MAX_ATTEMPT_COUNT,
    delete_at: Timestamp.fromMillis(now + REQUEST_RETENTION_MS),
  });

  try {
    await sendMail(email, buildSignInMail(language, code));
  } catch (error) {
    logger.error(`Sending the sign-in code to member ${memberEmail.member_id} failed`, error);
    throw new AppError('auth:mailFailed');
  }
  return { page_url: `${SIGN_IN_PAGE_URL}?${new URLSearchParams({ request_id: requestId, language })}` };
}

export const startSignIn = defineCallable(startSignInRequestSchema, mailSignInCode, {
  secrets: MAIL_SECRETS,
});
