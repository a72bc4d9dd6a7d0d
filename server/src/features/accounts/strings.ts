import { EMAIL_CODE_TTL_MINUTES, type CodePurpose } from '@triada/domain/accounts/endpoints';
import { APP_NAME, type Localized } from '@triada/domain/i18n/locale';
import type { MailMessage } from '../../ports/mailer';

type MailContent = Omit<MailMessage, 'to'>;

interface CodeMailStrings {
  formatCodeMail: (code: string) => MailContent;
  /** Sent in place of a code when a sign-up address is taken or a reset address is unknown. */
  noCodeMail: MailContent;
}

export const CODE_MAIL_STRINGS: Localized<Record<CodePurpose, CodeMailStrings>> = {
  en: {
    sign_up: {
      formatCodeMail: (code) => ({
        subject: `${code} is your ${APP_NAME} code`,
        text: `Type ${code} in ${APP_NAME} to create your account. It works for ${EMAIL_CODE_TTL_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this message.`,
      }),
      noCodeMail: {
        subject: `You already have a ${APP_NAME} account`,
        text: `Someone tried to sign up with this address, which already has an account. If it was you, open ${APP_NAME} and choose "I already have an account". You can set a new password there.\n\nIf it wasn't you, your account is unchanged.`,
      },
    },
    password_reset: {
      formatCodeMail: (code) => ({
        subject: `${code} is your code to change your password`,
        text: `Type ${code} in ${APP_NAME} to choose a new password. It works for ${EMAIL_CODE_TTL_MINUTES} minutes. Don't share it with anyone, not even your coach.\n\nIf you didn't ask for it, your password is unchanged.`,
      }),
      noCodeMail: {
        subject: `This address has no ${APP_NAME} account`,
        text: `Someone asked to change the password for this address, but it has no account. If it was you, try another of your addresses, or create an account in ${APP_NAME}.`,
      },
    },
  },
  es: {
    sign_up: {
      formatCodeMail: (code) => ({
        subject: `${code} es tu código de ${APP_NAME}`,
        text: `Escribe ${code} en ${APP_NAME} para crear tu cuenta. Vence en ${EMAIL_CODE_TTL_MINUTES} minutos.\n\nSi no lo pediste, puedes ignorar este mensaje.`,
      }),
      noCodeMail: {
        subject: `Ya tienes una cuenta en ${APP_NAME}`,
        text: `Alguien quiso registrarse con este correo, que ya tiene cuenta. Si fuiste tú, abre ${APP_NAME} y elige "Ya tengo cuenta". Ahí también puedes cambiar tu contraseña.\n\nSi no fuiste tú, tu cuenta sigue igual.`,
      },
    },
    password_reset: {
      formatCodeMail: (code) => ({
        subject: `${code} es tu código para cambiar tu contraseña`,
        text: `Escribe ${code} en ${APP_NAME} para elegir una contraseña nueva. Vence en ${EMAIL_CODE_TTL_MINUTES} minutos. No lo compartas con nadie, ni con tu coach.\n\nSi no lo pediste, tu contraseña sigue igual.`,
      }),
      noCodeMail: {
        subject: `Este correo no tiene cuenta en ${APP_NAME}`,
        text: `Alguien pidió cambiar la contraseña de este correo, pero no tiene cuenta. Si fuiste tú, prueba con otro de tus correos o crea una cuenta en ${APP_NAME}.`,
      },
    },
  },
};
