import { APP_NAME } from '@triada/domain/i18n/locale';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports/mailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: { name: APP_NAME, address: config.MAIL_FROM } });
    },
  };
}
