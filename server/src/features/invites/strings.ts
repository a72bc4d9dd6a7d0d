import { APP_NAME, type Localized } from '@triada/domain/i18n/locale';

const en = {
  formatTitle: (coachName: string) => `${coachName} invited you to ${APP_NAME}`,
  description: 'Take a seat in their subscription, and build a small daily habit for body, mind and money.',
  codeLabel: 'Your invitation code',
  copyCode: 'Copy code',
  copied: 'Copied',
  installTitle: 'Install the app',
  installHint: "We'll copy the code for you. If it isn't filled in when you create your account, paste it.",
  googlePlay: 'Get it on Google Play',
  appStore: 'Download on the App Store',
  openApp: 'I already have the app',
  privacyTitle: 'Your data stays yours',
  privacy:
    'Your coach sees only your name, your streak, whether you opened the app today and how many days since you last did. Never your weight, photos or meals.',
  invalidTitle: "This invitation doesn't work",
  invalidDetail:
    'It may have expired or been replaced. Ask for a new link, or install the app and enter a code later.',
};

export const LANDING_STRINGS: Localized<typeof en> = {
  en,
  es: {
    formatTitle: (coachName) => `${coachName} te invitó a ${APP_NAME}`,
    description: 'Toma un lugar en su suscripción y empieza un hábito al día para cuerpo, mente y dinero.',
    codeLabel: 'Tu código de invitación',
    copyCode: 'Copiar código',
    copied: 'Se copió',
    installTitle: 'Instala la app',
    installHint: 'Copiaremos el código por ti. Si no aparece al crear tu cuenta, pégalo.',
    googlePlay: 'Descargar en Google Play',
    appStore: 'Descargar en App Store',
    openApp: 'Ya tengo la app',
    privacyTitle: 'Tus datos son tuyos',
    privacy:
      'Tu coach solo ve tu nombre, tu racha, si hoy abriste la app y cuántos días llevas sin abrirla. Nunca tu peso, tus fotos ni tus comidas.',
    invalidTitle: 'Esta invitación no funciona',
    invalidDetail:
      'Tal vez venció o la cambiaron. Pide un enlace nuevo, o instala la app y escribe el código después.',
  },
};
