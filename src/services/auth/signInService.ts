import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { AppError } from '@/domain/AppError';
import {
  type ExchangeRequest,
  type ExchangeResponse,
  NATIVE_REDIRECT_URI,
  REDIRECT_PATH,
  type ServerLanguage,
  type StartSignInRequest,
  type StartSignInResponse,
} from '@/types/signIn';
import type { CoreServices } from '../coreServices';
import { callFunction } from '../firebase/callFunction';
import type { SessionService } from './sessionService';
import { createSignInWindow, type SignInWindow } from './signInWindow';

/** A mailed code that has not been entered yet. `request` holds the PKCE verifier, in memory only. */
export interface SignInAttempt {
  email: string;
  pageUrl: string;
  request: AuthRequest;
}

export interface SignInService {
  /** Undefined on a phone. */
  popup: SignInWindow | undefined;
  requestCode(email: string, language: ServerLanguage): Promise<SignInAttempt>;
  /** Opens the hosted page. Resolves to the authorization code, or to undefined when the user closes the page. */
  promptForCode(attempt: SignInAttempt): Promise<string | undefined>;
  completeSignIn(attempt: SignInAttempt, authorizationCode: string): Promise<void>;
}

export function createSignInService({ firebase }: CoreServices, session: SessionService): SignInService {
  const popup = createSignInWindow();
  let previousPrompt: Promise<unknown> | undefined;

  async function callSignInFunction<Output>(functionName: string, input: object): Promise<Output> {
    try {
      return await callFunction<Output>(firebase, functionName, input);
    } catch (cause) {
      // The request decides, because the link state is wrong behind a captive portal or some VPNs.
      const isUnreachable = cause instanceof AppError && cause.code === 'auth:serverUnreachable';
      throw isUnreachable ? new AppError('auth:offline', {}, { cause }) : cause;
    }
  }

  return {
    popup,
    async requestCode(email, language) {
      const redirectUri = makeRedirectUri({ native: NATIVE_REDIRECT_URI, path: REDIRECT_PATH });
      const request = new AuthRequest({ clientId: 'kuimori', redirectUri, usePKCE: true });
      const { codeChallenge } = await request.getAuthRequestConfigAsync();
      const { page_url } = await callSignInFunction<StartSignInResponse>('startSignIn', {
        email,
        language,
        redirect_uri: redirectUri,
        code_challenge: codeChallenge!,
        state: request.state,
      } satisfies StartSignInRequest);
      return { email, pageUrl: page_url, request };
    },
    async promptForCode({ request, pageUrl }) {
      // expo-auth-session allows one prompt at a time, and takes up to a second to notice a closed pop-up.
      if (popup) await previousPrompt;
      const prompt = request.promptAsync(
        {},
        { url: pageUrl, windowName: popup?.name, preferEphemeralSession: true, showInRecents: true },
      );
      previousPrompt = prompt.catch(() => undefined);
      const result = await prompt.catch((cause: { code?: string }) => {
        throw cause.code === 'ERR_WEB_BROWSER_BLOCKED'
          ? new AppError('auth:popupBlocked', {}, { cause })
          : cause;
      });
      if (result.type === 'error') throw new AppError('auth:invalidGrant', {}, { cause: result.error });
      return result.type === 'success' ? result.params.code : undefined;
    },
    async completeSignIn({ request }, authorizationCode) {
      const { custom_token } = await callSignInFunction<ExchangeResponse>('exchangeAuthorizationCode', {
        authorization_code: authorizationCode,
        code_verifier: request.codeVerifier!,
      } satisfies ExchangeRequest);
      await session.signInWithToken(custom_token);
    },
  };
}
