import { signInWithCustomToken } from 'firebase/auth';
import { expect, onTestFinished } from 'vitest';
import type { ExchangeResponse, StartSignInResponse } from '@/types/signIn';
import { connectTestClient } from '../../dev/backend/connectTestClient';
import { firestore } from '../../dev/backend/emulatorFirestore';
import { readLatestCode, readMail } from '../support/readMail';
import { type AccessFixture, test } from './support/accessFixture';

/** RFC 7636, appendix B. */
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
const INVALID_GRANT = { code: 'auth:invalidGrant' };

function startSignIn(fixture: AccessFixture, overrides: object = {}) {
  return fixture.callAs<StartSignInResponse>('signedOut', 'startSignIn', {
    email: fixture.getEmail('editor'),
    language: 'en',
    redirect_uri: 'kuimori://sign-in',
    code_challenge: CODE_CHALLENGE,
    state: 'S1',
    ...overrides,
  });
}

async function requestCode(fixture: AccessFixture, overrides?: object) {
  const { page_url } = await startSignIn(fixture, overrides);
  const code = await readLatestCode(fixture.getEmail('editor'));
  return { pageUrl: page_url, code, wrongCode: code === '00000000' ? '11111111' : '00000000' };
}

async function submitCode(pageUrl: string, code: string) {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({ code }),
    redirect: 'manual',
  });
  return { location: response.headers.get('location'), html: await response.text() };
}

async function expectCodeRefusal(pageUrl: string, code: string, message: string) {
  expect(await submitCode(pageUrl, code)).toEqual({ location: null, html: expect.stringContaining(message) });
}

async function getAuthorizationCode({ pageUrl, code }: { pageUrl: string; code: string }) {
  return new URL((await submitCode(pageUrl, code)).location!).searchParams.get('code')!;
}

function exchangeCode(fixture: AccessFixture, authorization_code: string, code_verifier = CODE_VERIFIER) {
  return fixture.callAs<ExchangeResponse>('signedOut', 'exchangeAuthorizationCode', {
    authorization_code,
    code_verifier,
  });
}

async function readRequests(fixture: AccessFixture) {
  return (
    await firestore
      .collection('sign_in_requests')
      .where('member_id', '==', fixture.getMemberId('editor'))
      .get()
  ).docs;
}

/** Moves the stored expiry times back, because the functions' clock cannot be set. */
async function advanceTime(fixture: AccessFixture, durationMs: number) {
  for (const request of await readRequests(fixture)) {
    await request.ref.update({ expires_at: request.get('expires_at') - durationMs });
  }
}

test('signs in with full-width input, and the token carries only the member id', async ({ fixture }) => {
  const { pageUrl, code } = await requestCode(fixture, {
    email: ` ${fixture.getEmail('editor').toUpperCase().replace('@', '＠')}`,
  });
  const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]);
  const { location } = await submitCode(
    `${pageUrl}&redirect_uri=https://other.example`,
    ` ${fullWidthCode} `,
  );
  expect(location).toMatch(/^kuimori:\/\/sign-in\?code=[\w.-]+&state=S1$/);

  const { custom_token } = await exchangeCode(fixture, new URL(location!).searchParams.get('code')!);
  const client = await connectTestClient();
  onTestFinished(client.close);
  const { user } = await signInWithCustomToken(client.auth, custom_token);
  expect(user).toMatchObject({ uid: fixture.getMemberId('editor'), email: null, displayName: null });
  const { claims } = JSON.parse(Buffer.from(custom_token.split('.')[1], 'base64url').toString());
  expect(claims).toEqual({ member_id: user.uid });
});

test('reveals the code only in the mail', async ({ fixture }) => {
  const { pageUrl, code } = await requestCode(fixture);
  const requestId = new URL(pageUrl).searchParams.get('request_id')!;
  const [request] = await readRequests(fixture);
  const storedText = JSON.stringify([request.id, request.data()]);
  const page = await fetch(pageUrl);
  expect(pageUrl + storedText + (await page.text())).not.toContain(code);
  expect(storedText).not.toContain(requestId);
  expect(page.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(page.headers.get('cache-control')).toBe('no-store');

  for (const authorizationCode of ['', requestId, `${requestId}.${code}`]) {
    await expect(exchangeCode(fixture, authorizationCode)).rejects.toMatchObject(INVALID_GRANT);
  }
});

test('refuses an unknown address and a removed member without sending mail', async ({ fixture }) => {
  for (const email of [fixture.getEmail('signedOut'), fixture.getEmail('removed')]) {
    await expect(startSignIn(fixture, { email })).rejects.toMatchObject({ code: 'auth:accountNotFound' });
    expect(await readMail(email)).toEqual([]);
  }
});

test('refuses a foreign redirect URI', async ({ fixture }) => {
  for (const redirect_uri of [
    'https://other.example/sign-in',
    'http://localhost:8081@other.example/sign-in',
    'http://localhost:8081/sign-in/../other',
    'kuimori://sign-in.other.example',
    'other://sign-in',
  ]) {
    await expect(startSignIn(fixture, { redirect_uri })).rejects.toMatchObject({
      code: 'auth:invalidRedirectUri',
    });
  }
  expect(await readMail(fixture.getEmail('editor'))).toEqual([]);
});

test('accepts the correct code at the fifth attempt, and does not count an incomplete one', async ({
  fixture,
}) => {
  const { pageUrl, code, wrongCode } = await requestCode(fixture);
  for (const remainingCount of [4, 3, 2, 1])
    await expectCodeRefusal(pageUrl, wrongCode, `Attempts left: ${remainingCount}`);
  await expectCodeRefusal(pageUrl, code.slice(1), 'Enter all 8 digits');
  expect((await submitCode(pageUrl, code)).location).toContain('code=');
});

test('locks a code after five wrong attempts, also when they are concurrent', async ({ fixture }) => {
  const { pageUrl, code, wrongCode } = await requestCode(fixture);
  for (const attemptCount of [1, 2, 2]) {
    await Promise.all(Array.from({ length: attemptCount }, () => submitCode(pageUrl, wrongCode)));
  }
  await expectCodeRefusal(pageUrl, code, 'Too many incorrect codes');
});

test('expires a mailed code after 10 minutes', async ({ fixture }) => {
  const { pageUrl, code } = await requestCode(fixture);
  await advanceTime(fixture, 8 * 60_000);
  expect((await fetch(pageUrl)).status).toBe(200);
  await advanceTime(fixture, 2 * 60_000);
  await expectCodeRefusal(pageUrl, code, 'has expired');
});

test('expires an authorization code after 60 seconds', async ({ fixture }) => {
  const authorizationCode = await getAuthorizationCode(await requestCode(fixture));
  await advanceTime(fixture, 60_000);
  await expect(exchangeCode(fixture, authorizationCode)).rejects.toMatchObject(INVALID_GRANT);
});

test('accepts each code once', async ({ fixture }) => {
  const request = await requestCode(fixture);
  const authorizationCode = await getAuthorizationCode(request);
  await expectCodeRefusal(request.pageUrl, request.code, 'already used');
  await exchangeCode(fixture, authorizationCode);
  await expect(exchangeCode(fixture, authorizationCode)).rejects.toMatchObject(INVALID_GRANT);
});

test('invalidates an authorization code after a wrong PKCE verifier', async ({ fixture }) => {
  const authorizationCode = await getAuthorizationCode(await requestCode(fixture));
  await expect(exchangeCode(fixture, authorizationCode, CODE_CHALLENGE)).rejects.toMatchObject(INVALID_GRANT);
  await expect(exchangeCode(fixture, authorizationCode)).rejects.toMatchObject(INVALID_GRANT);
});

test('refuses a member who is removed during sign-in', async ({ fixture }) => {
  const authorizationCode = await getAuthorizationCode(await requestCode(fixture));
  await fixture.runCommand({ type: 'remove_member', member_id: fixture.getMemberId('editor') });
  await expect(exchangeCode(fixture, authorizationCode)).rejects.toMatchObject({
    code: 'auth:accountNotFound',
  });
});

test('limits requests per address, and later requests leave the first code valid', async ({ fixture }) => {
  const firstRequest = await requestCode(fixture);
  for (let requestCount = 1; requestCount < 5; requestCount++) await startSignIn(fixture);
  await expect(startSignIn(fixture)).rejects.toMatchObject({ code: 'auth:tooManyRequests' });
  expect(await readMail(fixture.getEmail('editor'))).toHaveLength(5);
  await expect(startSignIn(fixture, { email: fixture.getEmail('viewer') })).resolves.toHaveProperty(
    'page_url',
  );
  await expect(exchangeCode(fixture, await getAuthorizationCode(firstRequest))).resolves.toHaveProperty(
    'custom_token',
  );
});

test('reports a mail that cannot be delivered', async ({ fixture }) => {
  const email = `${fixture.orgId}@example.invalid`;
  await fixture.runCommand({ type: 'create_member', display_name: 'Yamada', email, is_admin: false });
  await expect(startSignIn(fixture, { email })).rejects.toMatchObject({ code: 'auth:mailFailed' });
});
