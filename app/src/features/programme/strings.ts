import { defineStrings } from '../../i18n/strings';

export const programmeStrings = defineStrings({
  namespace: 'programme',
  en: {
    dayAndTheme: 'Day {{day}} · {{theme}}',
    'task.mental': 'Reflect',
    'task.financial': "Today's action",
    startWriting: 'Write my reflection',
    saveAndFinish: 'Save and finish',
    doneToday: 'Done for today. A new lesson opens tomorrow.',
    confirmAction: 'I did it',
    actionNote: 'Private note (optional)',
    actionNotePlaceholder: 'Write your numbers or your list here. Later lessons build on them.',
    saveNote: 'Save note',
  },
  es: {
    dayAndTheme: 'Día {{day}} · {{theme}}',
    'task.mental': 'Reflexiona',
    'task.financial': 'Tu acción de hoy',
    startWriting: 'Escribir mi reflexión',
    saveAndFinish: 'Guardar y terminar',
    doneToday: 'Listo por hoy. Mañana te espera una lección nueva.',
    confirmAction: 'Ya lo hice',
    actionNote: 'Apunte privado (opcional)',
    actionNotePlaceholder: 'Anota aquí tus números o tu lista. Te servirán en otras lecciones.',
    saveNote: 'Guardar apunte',
  },
});
