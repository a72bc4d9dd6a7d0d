import { APP_NAME, type Localized } from '@triada/domain/i18n/locale';

const en = {
  title: `Delete your ${APP_NAME} account`,
  exportHint: 'To keep a copy, first export your data from Settings in the app.',
  email: 'E-mail',
  password: 'Password',
  confirmation: "I understand that this can't be undone",
  submit: 'Delete my account',
  forgotPassword: 'Forgot your password? Set a new one in the app, or write to us from your address:',
  incompleteForm: 'Type your e-mail and your password, and check the box.',
  invalidCredentials: "That e-mail and password don't match.",
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  deletedTitle: 'Your account has been deleted',
};

export const DELETION_PAGE_STRINGS: Localized<typeof en> = {
  en,
  es: {
    title: `Elimina tu cuenta de ${APP_NAME}`,
    exportHint: 'Si quieres una copia, primero exporta tus datos desde Ajustes en la app.',
    email: 'Correo',
    password: 'Contraseña',
    confirmation: 'Entiendo que no se puede deshacer',
    submit: 'Eliminar mi cuenta',
    forgotPassword: '¿Olvidaste tu contraseña? Cámbiala en la app o escríbenos desde tu correo:',
    incompleteForm: 'Escribe tu correo y tu contraseña, y marca la casilla.',
    invalidCredentials: 'El correo y la contraseña no coinciden.',
    rateLimited: 'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
    deletedTitle: 'Tu cuenta se eliminó',
  },
};
