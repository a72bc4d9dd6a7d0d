import { defineStrings } from '../../i18n/strings';

export const crisisStrings = defineStrings({
  namespace: 'crisis',
  en: {
    link: 'Need to talk to someone now?',
    linkDetail: 'Free crisis lines, day and night',
    title: 'Crisis help',
    heading: "You don't have to get through this alone",
    introduction:
      'If you are thinking about hurting yourself, or it all feels like too much, talk to someone now. You can also call about someone else.',
    'country.MX': 'In Mexico',
    'country.US': 'In the United States',
    'detail.MX': 'Free and confidential, 24 hours a day, in Spanish.',
    'detail.US': 'Free and confidential, 24 hours a day. For Spanish, press 2.',
    call: 'Call {{number}}',
    text: 'Text {{number}}',
    emergency: 'If a life is in danger right now, in either country:',
    dialManually: "This device can't do that. Use {{number}} from a phone.",
    limit: '{{appName}} is not therapy, and nobody monitors your journal.',
  },
  es: {
    link: '¿Necesitas hablar con alguien?',
    linkDetail: 'Ayuda gratuita, las 24 horas',
    title: 'Ayuda en crisis',
    heading: 'No tienes que pasar por esto a solas',
    introduction:
      'Si estás pensando en hacerte daño, o sientes que ya no puedes más, habla con alguien ahora. También puedes llamar si te preocupa otra persona.',
    'country.MX': 'En México',
    'country.US': 'En Estados Unidos',
    'detail.MX': 'Gratuita y confidencial, las 24 horas.',
    'detail.US': 'Gratuita y confidencial, las 24 horas. Para español, oprime 2 o manda la palabra AYUDA.',
    call: 'Llamar al {{number}}',
    text: 'Mandar mensaje al {{number}}',
    emergency: 'Si hay una vida en peligro ahora mismo, en cualquiera de los dos países:',
    dialManually: 'No se puede desde este dispositivo. Marca {{number}} desde un teléfono.',
    limit: '{{appName}} no es terapia, y nadie revisa tu diario.',
  },
});
