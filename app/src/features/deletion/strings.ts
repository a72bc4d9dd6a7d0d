import { defineStrings } from '../../i18n/strings';

export const deletionStrings = defineStrings({
  namespace: 'deletion',
  en: {
    title: 'Delete my account',
    exportFirst: 'Export my data first',
    cancelInStore: 'Cancel it in {{store}}',
    passwordHint: 'To confirm that you are {{email}}.',
    wrongPassword: "That isn't your password.",
    submit: 'Delete permanently',
    deleted: 'Your account has been deleted, and its data is no longer on this phone.',
  },
  es: {
    title: 'Eliminar mi cuenta',
    exportFirst: 'Primero exportar mis datos',
    cancelInStore: 'Cancelarla en {{store}}',
    passwordHint: 'Para confirmar que eres {{email}}.',
    wrongPassword: 'Esa no es tu contraseña.',
    submit: 'Eliminar para siempre',
    deleted: 'Tu cuenta se eliminó y sus datos ya no están en este teléfono.',
  },
});
