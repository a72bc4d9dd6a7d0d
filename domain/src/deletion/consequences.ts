import type { Localized } from '../i18n/locale';
import { GRACE_DAYS } from '../subscriptions/subscription';

/** What the app and the web page both say before a deletion. */
export const DELETION_CONSEQUENCES: Localized<Record<'data' | 'devices' | 'clients' | 'billing', string>> = {
  en: {
    data: "Your logs, journal, photos, streak and posts are erased. This can't be undone.",
    devices: "You're signed out everywhere, and each phone erases its copy when it next connects.",
    clients: `If you're a coach, your customers and sales are erased too. Your clients are unlinked, and keep their plan for up to ${GRACE_DAYS} days.`,
    billing:
      "Deleting your account doesn't cancel a subscription. The App Store or Google Play keeps billing you until you cancel there.",
  },
  es: {
    data: 'Se borran tus registros, tu diario, tus fotos, tu racha y tus publicaciones. No se puede deshacer.',
    devices: 'Se cierran todas tus sesiones y cada teléfono borra su copia en cuanto se conecta.',
    clients: `Si eres coach, también se borran tus ventas y tus fichas de clientes. Tus clientes se desvinculan y conservan su plan hasta ${GRACE_DAYS} días.`,
    billing:
      'Eliminar tu cuenta no cancela una suscripción. App Store o Google Play te seguirá cobrando hasta que la canceles ahí.',
  },
};
