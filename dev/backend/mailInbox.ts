import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { BACKEND_HOST, INBOX_URL, PORTS } from './addresses';
import { type InboxMessage, renderInboxPage } from './inboxPage';

function createSmtpServer(onMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    // An address in the reserved top-level domain .invalid exercises a delivery failure.
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('.invalid') ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMessage({ to, subject, text, receivedAt: Date.now() });
        callback();
      }, callback);
    },
  });
}

function createWebServer(messages: InboxMessage[]): Server {
  return createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', INBOX_URL);
    if (pathname !== '/messages') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8').end(renderInboxPage(messages));
      return;
    }
    const recipient = searchParams.get('to');
    const matches = messages.filter(({ to }) => recipient === null || to.includes(recipient));
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(matches));
  });
}

/** Receives the functions' mail. Serves it, newest first, as a page at `/` and as JSON at `/messages?to=`. */
export async function startMailInbox(): Promise<{ stop(): void }> {
  const messages: InboxMessage[] = [];
  const smtpServer = createSmtpServer((message) => messages.unshift(message));
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  await once(smtpServer.listen(PORTS.smtp, BACKEND_HOST), 'listening');
  const webServer = createWebServer(messages);
  await once(webServer.listen(PORTS.inbox, BACKEND_HOST), 'listening');
  return {
    stop() {
      smtpServer.close();
      webServer.close().closeAllConnections();
    },
  };
}
