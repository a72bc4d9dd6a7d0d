import { defineStrings } from '../../i18n/strings';

export const healthStrings = defineStrings({
  namespace: 'health',
  en: {
    title: 'Health data',
    'platform.healthKit': 'Apple Health',
    'platform.healthConnect': 'Health Connect',
    importedFrom: 'From {{platform}}',
    toggle: 'Sync with {{platform}}',
    description: 'Weight and workouts go both ways, only for your account on this phone.',
    lastSync: 'Last synced: {{date}}, {{time}}',
    syncNow: 'Sync health data now',
    'only.weight': 'Only weight has permission. You can allow workouts in {{platform}}.',
    'only.workout': 'Only workouts have permission. You can allow weight in {{platform}}.',
    'problem.denied':
      'Sync is off because {{appName}} has no permission. Allow reading and writing in {{platform}}, then turn it on again. Everything else works as usual.',
    'problem.unavailable': "{{platform}} isn't available on this phone, or needs an update.",
    'problem.failed': "We couldn't sync with {{platform}}. Nothing was lost, and we will try again.",
  },
  es: {
    title: 'Datos de salud',
    'platform.healthKit': 'Salud de Apple',
    'platform.healthConnect': 'Health Connect',
    importedFrom: 'De {{platform}}',
    toggle: 'Sincronizar con {{platform}}',
    description: 'Tu peso y tu ejercicio van y vienen, solo para tu cuenta en este teléfono.',
    lastSync: 'Última vez: {{date}}, {{time}}',
    syncNow: 'Sincronizar datos de salud',
    'only.weight': 'Solo el peso tiene permiso. Puedes permitir el ejercicio en {{platform}}.',
    'only.workout': 'Solo el ejercicio tiene permiso. Puedes permitir el peso en {{platform}}.',
    'problem.denied':
      'La sincronización está apagada porque {{appName}} no tiene permiso. Permite leer y escribir en {{platform}} y vuelve a activarla. Todo lo demás funciona igual.',
    'problem.unavailable': '{{platform}} no está disponible en este teléfono o necesita una actualización.',
    'problem.failed':
      'No pudimos sincronizar con {{platform}}. No se perdió nada y lo intentaremos de nuevo.',
  },
});
