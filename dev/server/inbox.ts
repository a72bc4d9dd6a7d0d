import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { MailMessage } from '@triada/server/ports/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  messages: MailMessage[];
  close: () => Promise<void>;
}

/** Starts a loopback SMTP server that keeps the messages it receives in memory. */
export async function startInbox(): Promise<Inbox> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) messages.unshift({ to: address, subject, text });
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Returns the code in the newest message to `email`. */
export function readEmailCode(inbox: Inbox, email: string): string {
  const message = inbox.messages.find(({ to }) => to === email);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (code === undefined) throw new Error(`The newest message to email=${email} contains no code`);
  return code;
}
