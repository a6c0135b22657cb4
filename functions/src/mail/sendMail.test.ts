import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createTransport } from 'nodemailer';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildTransportOptions } from './sendMail';

const REMOTE_OPTIONS = buildTransportOptions({
  SMTP_HOST: 'smtp.example.com',
  SMTP_PORT: 587,
  SMTP_USER: 'kuimori',
  SMTP_PASSWORD: 'secret',
  MAIL_FROM: 'no-reply@example.com',
});

it.each<[string, SMTPServerOptions, RegExp]>([
  ['without STARTTLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['with an untrusted certificate', {}, /certificate/],
])('sends no password to a server %s', async (_, serverOptions, expectedMessage) => {
  const onAuth = vi.fn();
  const server = new SMTPServer({
    ...serverOptions,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth,
  });
  // The server reports the aborted handshake as an error event.
  server.on('error', () => {});
  onTestFinished(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.server.address() as AddressInfo;
  const transport = createTransport({ ...REMOTE_OPTIONS, host: '127.0.0.1', port });
  await expect(
    transport.sendMail({ from: 'a@example.com', to: 'b@example.com', text: 'Code' }),
  ).rejects.toThrow(expectedMessage);
  expect(onAuth).not.toHaveBeenCalled();
});
