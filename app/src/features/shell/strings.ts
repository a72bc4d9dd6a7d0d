import { defineStrings } from '../../i18n/strings';

export const shellStrings = defineStrings({
  namespace: 'shell',
  en: {
    'tab.today': 'Today',
    'tab.progress': 'Progress',
    'tab.community': 'Community',
    'tab.business': 'Business',
    'tab.me': 'Me',
    firstPull: 'Getting your account ready',
    firstPullFailed: 'This phone needs to connect once to get your account.',
    crashTitle: 'Something went wrong',
    crashMessage: 'What you saved is safe.',
    notFoundTitle: "We couldn't find that screen",
    goHome: 'Go to the start',
  },
  es: {
    'tab.today': 'Hoy',
    'tab.progress': 'Progreso',
    'tab.community': 'Comunidad',
    'tab.business': 'Negocio',
    'tab.me': 'Yo',
    firstPull: 'Preparando tu cuenta',
    firstPullFailed: 'Este teléfono necesita conectarse una vez para traer tu cuenta.',
    crashTitle: 'Algo salió mal',
    crashMessage: 'Lo que guardaste está a salvo.',
    notFoundTitle: 'No encontramos esa pantalla',
    goHome: 'Ir al inicio',
  },
});
