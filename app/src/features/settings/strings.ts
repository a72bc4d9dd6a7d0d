import { defineStrings } from '../../i18n/strings';

export const settingsStrings = defineStrings({
  namespace: 'settings',
  en: {
    meTitle: 'Me',
    profile: 'Profile',
    profileDetail: 'Goals, routine and allergies',
    settings: 'Settings',
    settingsDetail: 'Language, units, reminders and account',
    yourData: 'Your data',
    about: 'About {{appName}}',
    disclaimer: 'Health notice',
    'role.member': 'Member',
    'role.client': 'Client',
    'role.ambassador': 'Ambassador',
    'role.moderator': 'Moderator',
  },
  es: {
    meTitle: 'Yo',
    profile: 'Perfil',
    profileDetail: 'Metas, rutina y alergias',
    settings: 'Ajustes',
    settingsDetail: 'Idioma, unidades, recordatorio y cuenta',
    yourData: 'Tus datos',
    about: 'Acerca de {{appName}}',
    disclaimer: 'Aviso de salud',
    'role.member': 'Miembro',
    'role.client': 'Cliente',
    'role.ambassador': 'Embajador',
    'role.moderator': 'Moderación',
  },
});
