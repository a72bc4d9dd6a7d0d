import { buildSupportLink, type LegalDocument } from './document';

export const SUPPORT: LegalDocument = {
  en: {
    title: 'Help and contact',
    summary: "Write to us in English or Spanish. We'll never ask for your password or for a code.",
    listSections: (operator) => [
      {
        heading: 'Write to us',
        paragraphs: [operator.name, operator.address],
        links: [buildSupportLink(operator)],
      },
      {
        heading: "I can't sign in",
        paragraphs: [
          'Choose "I forgot my password" on the sign-in screen, and we\'ll e-mail you a code. If you see nothing, look in your spam folder.',
        ],
      },
      {
        heading: 'Charges and cancelling',
        paragraphs: [
          "Cancel or ask for a refund in the App Store or Google Play, under Subscriptions. If you paid and don't see your plan, restore your purchases on the app's Subscription screen.",
        ],
      },
      {
        heading: 'A post worries me',
        paragraphs: [
          'Report it or block its author from the menu on the post. Reports go to our moderators.',
        ],
      },
      {
        heading: 'Exporting or deleting my data',
        paragraphs: [
          'Both are in the app, under Me and then Settings. You can also delete your account on our website.',
        ],
      },
    ],
  },
  es: {
    title: 'Ayuda y contacto',
    summary: 'Escríbenos en español o en inglés. Nunca te pediremos tu contraseña ni un código.',
    listSections: (operator) => [
      {
        heading: 'Escríbenos',
        paragraphs: [operator.name, operator.address],
        links: [buildSupportLink(operator)],
      },
      {
        heading: 'No puedo entrar',
        paragraphs: [
          'Elige "Olvidé mi contraseña" al iniciar sesión y te mandaremos un código por correo. Si no ves nada, busca en el correo no deseado.',
        ],
      },
      {
        heading: 'Cobros y cancelaciones',
        paragraphs: [
          'Cancela o pide un reembolso en App Store o Google Play, en Suscripciones. Si pagaste y no ves tu plan, restaura tus compras en la pantalla Suscripción de la app.',
        ],
      },
      {
        heading: 'Me preocupa una publicación',
        paragraphs: [
          'Repórtala o bloquea a quien la hizo desde el menú de la publicación. Los reportes le llegan a moderación.',
        ],
      },
      {
        heading: 'Exportar o eliminar mis datos',
        paragraphs: [
          'Las dos opciones están en la app, en Yo y luego Ajustes. También puedes eliminar tu cuenta en nuestro sitio web.',
        ],
      },
    ],
  },
};
