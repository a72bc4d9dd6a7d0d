import { DELETION_CONSEQUENCES } from '../deletion/consequences';
import { APP_NAME } from '../i18n/locale';
import { GRACE_DAYS } from '../subscriptions/subscription';
import { buildSupportLink, type LegalDocument } from './document';

export const TERMS: LegalDocument = {
  en: {
    title: 'Terms of use',
    summary: `By using ${APP_NAME} you accept these terms. It is a habit app for adults, and gives no medical, financial or tax advice.`,
    listSections: (operator) => [
      {
        heading: 'Your account',
        paragraphs: [
          `The service is provided by ${operator.name} (${operator.address}). You must be 18 or older. Your account is personal, so keep your password and your e-mailed codes to yourself.`,
        ],
      },
      {
        heading: 'Guidance, not advice',
        paragraphs: [
          'Targets, meal plans and the foods read from a photo are automatic estimates, and can be wrong. If you have an allergy, always check the ingredients. If you have a health condition, take medication or are pregnant, talk to a health professional first.',
          'The Mind and Money lessons are general education. They are not therapy or investment advice. In an emergency, call 911.',
        ],
      },
      {
        heading: 'Subscriptions',
        paragraphs: [
          'The daily habit, your manual logs and exporting your data are free. Paid plans are monthly, and the App Store or Google Play charges the price shown before you buy.',
          'A plan renews automatically until you cancel it in the store, at least 24 hours before the period ends. A free trial is for first-time subscribers, and becomes a paid plan in the same way. After cancelling you keep the time that you paid for. The store handles refunds, and a refund ends your plan at once.',
          DELETION_CONSEQUENCES.en.billing,
        ],
      },
      {
        heading: 'Coaches and clients',
        paragraphs: [
          `A linked client holds a seat in the coach's subscription, and either of them can end the link. If the coach's plan ends, the client keeps the paid features for up to ${GRACE_DAYS} more days, and always keeps their data.`,
          "Coaches are independent of us. We don't certify them, sell their products or promise any earnings. If you sell, you answer for what you tell your customers, for having their permission to keep their details, and for your taxes. The app's figures are not invoices.",
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Your content stays yours. You allow us to store it, and to show what you post to other users until you delete it.',
          "We don't tolerate harassment, hate, sexual content, spam, promises of cures or earnings, or other people's photos or details without their permission. You can report a post or block its author. Moderators can hide posts and stop an account from posting.",
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          "Don't try to reach other people's data or to disrupt the service. We work to keep it available, but can't promise that it will never fail, or any particular result. Nothing here limits the rights that consumer law gives you.",
          'You can stop at any time by deleting your account. We publish any change to these terms in the app and on our website.',
        ],
        links: [buildSupportLink(operator)],
      },
    ],
  },
  es: {
    title: 'Términos de uso',
    summary: `Al usar ${APP_NAME} aceptas estos términos. Es una app de hábitos para personas adultas y no da asesoría médica, financiera ni fiscal.`,
    listSections: (operator) => [
      {
        heading: 'Tu cuenta',
        paragraphs: [
          `${operator.name}, con domicilio en ${operator.address}, presta este servicio. Debes tener 18 años o más. Tu cuenta es personal: no compartas tu contraseña ni los códigos que te llegan por correo.`,
        ],
      },
      {
        heading: 'Orientación, no asesoría',
        paragraphs: [
          'Las metas, los planes de comidas y los alimentos que se detectan en una foto son estimaciones automáticas y pueden fallar. Si tienes una alergia, revisa siempre los ingredientes. Si tienes alguna condición de salud, tomas medicamentos o estás embarazada, consulta primero a un profesional de la salud.',
          'Las lecciones de Mente y Dinero son educación general. No son terapia ni consejos de inversión. En una emergencia, llama al 911.',
        ],
      },
      {
        heading: 'Suscripciones',
        paragraphs: [
          'El hábito diario, tus registros manuales y exportar tus datos son gratis. Los planes de pago son mensuales, y App Store o Google Play cobra el precio que ves antes de comprar.',
          'Un plan se renueva automáticamente hasta que lo canceles en la tienda, al menos 24 horas antes de que termine el periodo. La prueba gratis es para quien se suscribe por primera vez y pasa a ser de pago de la misma forma. Al cancelar conservas el tiempo que ya pagaste. La tienda se encarga de los reembolsos, y un reembolso termina tu plan de inmediato.',
          DELETION_CONSEQUENCES.es.billing,
        ],
      },
      {
        heading: 'Coaches y clientes',
        paragraphs: [
          `Un cliente vinculado ocupa un lugar en la suscripción de su coach, y cualquiera de los dos puede terminar el vínculo. Si el plan del coach termina, el cliente conserva las funciones de pago hasta ${GRACE_DAYS} días más, y siempre conserva sus datos.`,
          'Los coaches son independientes de nosotros. No los certificamos, no vendemos sus productos ni prometemos ganancias. Si vendes, tú respondes por lo que les dices a tus clientes, por tener su permiso para guardar sus datos y por tus impuestos. Las cifras de la app no son facturas.',
        ],
      },
      {
        heading: 'Lo que publicas',
        paragraphs: [
          'Tu contenido sigue siendo tuyo. Nos permites guardarlo y mostrar a otros usuarios lo que publicas, hasta que lo elimines.',
          'No toleramos acoso, odio, contenido sexual, spam, promesas de curas o de ganancias, ni fotos o datos de otras personas sin su permiso. Puedes reportar una publicación o bloquear a quien la hizo. Moderación puede ocultar publicaciones e impedir que una cuenta publique.',
        ],
      },
      {
        heading: 'El servicio',
        paragraphs: [
          'No intentes acceder a los datos de otras personas ni afectar el servicio. Trabajamos para que esté disponible, pero no podemos prometer que nunca falle ni un resultado en particular. Nada de esto limita los derechos que te da la ley como consumidor.',
          'Puedes irte cuando quieras eliminando tu cuenta. Publicamos cualquier cambio a estos términos en la app y en nuestro sitio web.',
        ],
        links: [buildSupportLink(operator)],
      },
    ],
  },
};
