import { z } from 'zod';
import { emailSchema } from './directory';

export const REDIRECT_PATH = 'sign-in';
export const NATIVE_REDIRECT_URI = `kuimori://${REDIRECT_PATH}`;

/** The language of a mail and of the hosted page. */
export const serverLanguageSchema = z.enum(['ja', 'en']);
export type ServerLanguage = z.infer<typeof serverLanguageSchema>;

export const startSignInRequestSchema = z.object({
  email: emailSchema,
  language: serverLanguageSchema,
  redirect_uri: z.string().max(300),
  /** S256 (RFC 7636, section 4.2). */
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  state: z.string().regex(/^[\w-]{1,128}$/),
});
export type StartSignInRequest = z.infer<typeof startSignInRequestSchema>;

export interface StartSignInResponse {
  /** The hosted page where the mailed code is typed. */
  page_url: string;
}

export const exchangeRequestSchema = z.object({
  authorization_code: z.string().max(200),
  /** RFC 7636, section 4.1. */
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type ExchangeRequest = z.infer<typeof exchangeRequestSchema>;

export interface ExchangeResponse {
  custom_token: string;
}
