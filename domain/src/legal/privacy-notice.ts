import { APP_NAME } from '../i18n/locale';
import { buildSupportLink, type LegalDocument } from './document';

// This text describes what the code does. Change it with any change to what is stored, shared or kept.
export const PRIVACY_NOTICE: LegalDocument = {
  en: {
    title: 'Privacy notice',
    summary:
      "No coach, moderator or other user can see your weight, meals, journal, money or private photos. We show no ads and don't sell your data. You can export or delete it whenever you like.",
    listSections: (operator) => [
      {
        heading: 'Who is responsible',
        paragraphs: [
          `${APP_NAME} is run by ${operator.name} (${operator.address}), who is responsible for your personal data. It is only for people aged 18 or over.`,
        ],
      },
      {
        heading: 'What we keep',
        paragraphs: [
          'Your account: your name, your e-mail, a hash of your password, your language, country, state and time zone, your settings, the consents you gave, and when you last opened the app.',
          'Health data, which is sensitive and which we use only with your express consent: your sex, year of birth, height, weight, measurements, goal, routine, allergies, diet, pregnancy or breastfeeding, meals, meal plans, workouts, and photos of your progress and your plates. We remove the location and other metadata from every photo.',
          'What you write and earn: your journal, notes, expenses, savings, money goal, finished days and medals. In Community: your posts, likes, reports and blocks, and what moderators decided about them.',
          "Your subscription's plan, dates and purchase identifier, and your link to a coach or a team. We never see your card.",
          'If you sell: your products, sales and payments, and the names and phone numbers that you type for your customers.',
        ],
      },
      {
        heading: 'What we use it for',
        paragraphs: [
          'Only to provide the service: signing you in, keeping your phones in sync, working out your targets and plans, showing your progress, running your subscription and keeping Community safe. The app has no advertising or analytics trackers.',
          'To limit abuse we count requests under a hash of your IP address, e-mail or account, for about a day at most. Our e-mails are only about signing up or changing your password.',
        ],
      },
      {
        heading: 'What other people see',
        paragraphs: [
          'If you link to a coach, they see four things: your name, whether you opened the app today, your streak, and the days since you last opened it. You can leave at any time. They keep their own record of what they sold you, with the name and phone number that they wrote down.',
          "If you're an ambassador, those above you in your team see your name, the month you joined and how many active clients you have. Anyone with your invitation code sees your name.",
          "Nothing is posted for you. What you choose to post is seen by other users and by moderators, with your name and whether you're an ambassador.",
        ],
      },
      {
        heading: 'Who helps us',
        paragraphs: [
          'Our hosting and e-mail providers process data on our behalf, and may be in another country. Apple or Google handles your payment, and gets a random identifier of your account. We give data to an authority only when the law requires it.',
          "The service that makes automatic suggestions gets your language and only what each one needs. For a meal plan: your routine as you wrote it, your wake time, country, allergies, diet, pregnancy or breastfeeding, and your daily targets. For a plate: its photo. For business tips: how many products you have and, for each customer, what they owe, your profit, when they last bought and will run out, their streak and the days since they opened the app, with no name or phone number. Of a question that you type, it gets only the words on our fixed list of everyday and sales words. Names, numbers and all other words stay on your phone. We never add your account's name or e-mail.",
        ],
      },
      {
        heading: 'Apple Health and Health Connect',
        paragraphs: [
          'Syncing is off until you turn it on. Then the app reads your weight and your workouts, with their distance, saves them to your account, and writes back those that you log here. They are used only for your progress, your targets and your daily habit, never for advertising. You can turn it off in Settings.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          "The app keeps a copy of your data so that it works offline, and asks the phone to leave it out of cloud backups. Signing out removes the copy, unless you choose to keep work that hasn't been sent. If your session expires, the copy waits for you to sign in again.",
          "The camera and your gallery are used only when you add a photo. Notifications never show body data or a client's name.",
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Until you delete it. Deleting your account erases your records, photos and posts from our server right away, and they leave our backups within 30 days. We keep only random identifiers of the account, its ended coach links, its deleted posts and its password changes, and for 30 days of sign-outs, invitations, blocks and moderation decisions, so that no backup can undo them.',
          'An imported weight or workout that you delete in Apple Health or Health Connect, or that repeats another entry, is hidden in the app and kept until you delete your account, so that nothing you added to it on another phone is lost. To erase it right away, delete it in the app first.',
          'Files that you exported, and what the app wrote to Apple Health or Health Connect, stay with you.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'You can see and correct your data in the app, and export it or delete your account in Settings, with or without a subscription. The app needs your health data to work, so you withdraw your consent by deleting your account.',
          "To access, correct, cancel, object to or limit the use of your data in any other way, write to us from your account's e-mail and say what you need.",
          'We publish any change to this notice in the app and on our website.',
        ],
        links: [buildSupportLink(operator)],
      },
    ],
  },
  es: {
    title: 'Aviso de privacidad',
    summary:
      'Ningún coach, moderador u otro usuario puede ver tu peso, tus comidas, tu diario, tu dinero ni tus fotos privadas. No mostramos anuncios ni vendemos tus datos. Puedes exportarlos o eliminarlos cuando quieras.',
    listSections: (operator) => [
      {
        heading: 'Quién es responsable',
        paragraphs: [
          `${operator.name}, con domicilio en ${operator.address}, opera ${APP_NAME} y es responsable de tus datos personales. El servicio es solo para personas de 18 años o más.`,
        ],
      },
      {
        heading: 'Qué guardamos',
        paragraphs: [
          'Tu cuenta: tu nombre, tu correo, una huella cifrada (hash) de tu contraseña, tu idioma, país, estado y zona horaria, tus ajustes, los consentimientos que diste y la última vez que abriste la app.',
          'Datos de salud, que son sensibles y que solo usamos con tu consentimiento expreso: tu sexo, año de nacimiento, estatura, peso, medidas, meta, rutina, alergias, dieta, embarazo o lactancia, comidas, planes de comidas, entrenamientos y las fotos de tu progreso y de tus platos. A cada foto le quitamos la ubicación y los demás metadatos.',
          'Lo que escribes y logras: tu diario, notas, gastos, ahorros, meta de dinero, días cumplidos y medallas. En Comunidad: tus publicaciones, "me gusta", reportes y bloqueos, y lo que decidió moderación sobre ellos.',
          'El plan, las fechas y el identificador de compra de tu suscripción, y tu vínculo con un coach o un equipo. Nunca vemos tu tarjeta.',
          'Si vendes: tus productos, ventas y abonos, y los nombres y teléfonos que anotas de tus clientes.',
        ],
      },
      {
        heading: 'Para qué lo usamos',
        paragraphs: [
          'Solo para darte el servicio: iniciar tu sesión, sincronizar tus teléfonos, calcular tus metas y planes, mostrar tu avance, llevar tu suscripción y cuidar la Comunidad. La app no tiene rastreadores de publicidad ni de analítica.',
          'Para evitar abusos contamos las solicitudes con un hash de tu dirección IP, tu correo o tu cuenta, durante un día a lo mucho. Solo te mandamos correos para registrarte o cambiar tu contraseña.',
        ],
      },
      {
        heading: 'Qué ven otras personas',
        paragraphs: [
          'Si te vinculas con un coach, ve cuatro cosas: tu nombre, si abriste la app hoy, tu racha y cuántos días llevas sin abrirla. Puedes desvincularte cuando quieras. Tu coach conserva su propio registro de lo que te vendió, con el nombre y el teléfono que anotó.',
          'Si tienes un plan de embajador, quienes están arriba de ti en tu equipo ven tu nombre, el mes en que entraste y cuántos clientes activos tienes. Quien tenga tu código de invitación ve tu nombre.',
          'Nada se publica por ti. Lo que decides publicar lo ven otros usuarios y moderación, junto con tu nombre y tu insignia de embajador, si la tienes.',
        ],
      },
      {
        heading: 'Quién nos ayuda',
        paragraphs: [
          'Nuestros proveedores de servidores y de correo tratan datos por encargo nuestro y pueden estar en otro país. Apple o Google cobra tu pago y recibe un identificador aleatorio de tu cuenta. Solo entregamos datos a una autoridad cuando la ley lo exige.',
          'El servicio de sugerencias automáticas recibe tu idioma y solo lo necesario para cada una. Para un plan de comidas: tu rutina tal como la escribiste, tu hora de despertar, país, alergias, dieta, embarazo o lactancia y tus metas diarias. Para un plato: su foto. Para los consejos de negocio: cuántos productos tienes y, de cada cliente, cuánto debe, tu ganancia, cuándo compró por última vez y cuándo se le acaba, su racha y los días que lleva sin abrir la app, sin nombre ni teléfono. De las preguntas que escribas, solo recibe las palabras de nuestra lista fija de palabras comunes y de ventas. Los nombres, los números y las demás palabras se quedan en tu teléfono. Nunca agregamos el nombre ni el correo de tu cuenta.',
        ],
      },
      {
        heading: 'Salud de Apple y Health Connect',
        paragraphs: [
          'La sincronización está apagada hasta que tú la activas. Entonces la app lee tu peso y tus entrenamientos, con su distancia, los guarda en tu cuenta y escribe allá los que registras aquí. Se usan solo para tu progreso, tus metas y tu hábito diario, nunca para publicidad. Puedes apagarla en Ajustes.',
        ],
      },
      {
        heading: 'En tu teléfono',
        paragraphs: [
          'La app guarda una copia de tus datos para funcionar sin conexión y le pide al teléfono que no la incluya en sus respaldos en la nube. Al cerrar sesión se borra, salvo que elijas conservar lo que falta enviar. Si tu sesión vence, la copia espera a que vuelvas a entrar.',
          'La cámara y tu galería solo se usan cuando agregas una foto. Las notificaciones nunca muestran datos de tu cuerpo ni nombres de clientes.',
        ],
      },
      {
        heading: 'Cuánto tiempo lo guardamos',
        paragraphs: [
          'Hasta que tú lo elimines. Al eliminar tu cuenta, tus registros, fotos y publicaciones se borran de nuestro servidor en ese momento y salen de nuestros respaldos en un máximo de 30 días. Solo conservamos identificadores aleatorios de la cuenta, de sus vínculos terminados, de sus publicaciones eliminadas y de sus cambios de contraseña, y por 30 días los de cierres de sesión, invitaciones, bloqueos y decisiones de moderación, para que ningún respaldo los revierta.',
          'Un peso o entrenamiento importado que borres en Salud de Apple o Health Connect, o que repita otro registro, deja de verse en la app y se conserva hasta que elimines tu cuenta, para no perder lo que le hayas agregado en otro teléfono. Para borrarlo de inmediato, elimínalo primero en la app.',
          'Los archivos que exportaste y lo que la app escribió en Salud de Apple o Health Connect se quedan contigo.',
        ],
      },
      {
        heading: 'Tus derechos',
        paragraphs: [
          'Puedes ver y corregir tus datos en la app, y exportarlos o eliminar tu cuenta en Ajustes, con o sin suscripción. La app necesita tus datos de salud para funcionar, así que revocas tu consentimiento al eliminar tu cuenta.',
          'Para ejercer de otra forma tus derechos de acceso, rectificación, cancelación y oposición (ARCO), o limitar el uso de tus datos, escríbenos desde el correo de tu cuenta y dinos qué necesitas.',
          'Publicamos cualquier cambio a este aviso en la app y en nuestro sitio web.',
        ],
        links: [buildSupportLink(operator)],
      },
    ],
  },
};
