import { createTransport } from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';
import { z } from 'zod';
import { isLoopbackHost, readSettings } from '../shared/settings';

/** The `secrets` option of a function that sends mail. */
export const MAIL_SECRETS = ['SMTP_PASSWORD'];

/** RFC 8314. Every other port uses STARTTLS. */
const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 15_000;

const smtpSettingsSchema = z.object({
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().positive().default(587),
  SMTP_USER: z.string().min(1),
  SMTP_PASSWORD: z.string().min(1),
  MAIL_FROM: z.email(),
});

export interface MailContent {
  subject: string;
  text: string;
}

export function buildTransportOptions(settings: z.infer<typeof smtpSettingsSchema>): SMTPTransport.Options {
  return {
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopbackHost(settings.SMTP_HOST),
    tls: { minVersion: 'TLSv1.2', rejectUnauthorized: true },
    auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export async function sendMail(recipient: string, content: MailContent): Promise<void> {
  const settings = readSettings(smtpSettingsSchema);
  const from = { name: '杭守 Kuimori', address: settings.MAIL_FROM };
  await createTransport(buildTransportOptions(settings)).sendMail({ ...content, from, to: recipient });
}
