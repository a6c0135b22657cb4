import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { serverLanguageSchema } from '@/types/signIn';
import { renderSignInPage } from './renderSignInPage';
import { createRandomToken, getSignInRequestReference } from './signInRequests';
import { getCodeEntryState, verifyMailedCode } from './verifyMailedCode';

const querySchema = z.object({
  request_id: z.string().catch(''),
  language: serverLanguageSchema.catch('ja'),
});
const formSchema = z.object({ code: z.string() }).catch({ code: '' });

/** The hosted page. It redirects only to the URI that `startSignIn` checked and stored. */
export const signInPage = onRequest(async (request, response) => {
  const { request_id, language } = querySchema.parse(request.query);
  const result =
    request.method === 'POST'
      ? await verifyMailedCode(request_id, formSchema.parse(request.body).code)
      : getCodeEntryState((await getSignInRequestReference(request_id).get()).data());

  const nonce = createRandomToken();
  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': `default-src 'none'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'; base-uri 'none'; frame-ancestors 'none'`,
    'Referrer-Policy': 'no-referrer',
    'Strict-Transport-Security': 'max-age=31536000',
    'X-Content-Type-Options': 'nosniff',
  });
  if (result.status === 'verified') response.redirect(303, result.redirectUrl);
  else response.status(result.status === 'open' ? 200 : 400).send(renderSignInPage(language, result, nonce));
});
