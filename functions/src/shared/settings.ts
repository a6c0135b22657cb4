import { z } from 'zod';

/** Reads environment variables when a function runs, and names each one that is missing or invalid. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const settings = schema.safeParse({ ...process.env });
  if (!settings.success) throw new Error(`Invalid function settings:\n${z.prettifyError(settings.error)}`);
  return settings.data;
}

/** Traffic to such a host never leaves the machine, which makes it the only exemption from TLS. */
export function isLoopbackHost(hostname: string): boolean {
  return hostname === '127.0.0.1' || hostname === 'localhost';
}

export const secureUrlSchema = z.url({ protocol: /^https?$/, abort: true }).refine((text) => {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || isLoopbackHost(hostname);
}, 'Expected an https: URL');

const webAppSettingsSchema = z.object({
  WEB_APP_ORIGINS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(secureUrlSchema)),
});

/** The first origin is the one that invitations link to. */
export function readWebAppOrigins(): string[] {
  return readSettings(webAppSettingsSchema).WEB_APP_ORIGINS.map((url) => new URL(url).origin);
}
