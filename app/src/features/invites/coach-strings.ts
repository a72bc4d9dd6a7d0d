import { defineStrings } from '../../i18n/strings';

/** The client's side of a link. */
export const coachStrings = defineStrings({
  namespace: 'coach',
  en: {
    myCoach: 'My coach',
    invitation: 'Invitation',
    invitationDetail: 'Enter the code you were given',
    haveInvitation: 'I have an invitation',
    enterTitle: 'Did someone invite you?',
    'enterDetail.member':
      "Your coach can give you a seat in their subscription. You'll see what you'd share before you accept.",
    'enterDetail.ambassador': 'Enter the code of the ambassador who invited you, to appear in their team.',
    seatActive: 'You have a seat in their subscription.',
    seatInactive: "Their subscription has ended, so your seat isn't active. Your daily habits stay free.",
    sees: 'All that your coach sees',
    'field.name': 'Your name',
    'field.openedToday': 'Whether you opened the app today',
    'field.streak': 'Your streak',
    'field.daysSinceLastOpen': 'Days since you last opened it',
    yes: 'Yes',
    no: 'No',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    staysPrivate: 'Your weight, measurements, photos, meals, workouts, journal and money stay private.',
    coachKeepsCard:
      'Your coach may write down your name, phone, language and purchases. Those notes stay with them if you leave.',
    storeKeepsBilling: 'You pay for your own subscription. The store keeps billing you until you cancel it.',
    manageSubscription: 'Manage my subscription',
    changeCoach: 'Change coach',
    leave: 'Leave my coach',
    leaveTitle: 'Leave {{name}}?',
    leaveDetail:
      'They stop seeing your activity, and you give up your seat in their subscription. You keep your data, your streak and your daily habits.',
    leaveConfirm: 'Yes, leave',
    removedTitle: 'Your coach has freed your seat',
    removedDetail:
      "You're no longer in their subscription, and they no longer see your activity. You keep your data, your streak and your daily habits.",
    removedGrace: 'You can keep using every feature until {{date}}.',
    understood: 'Got it',
  },
  es: {
    myCoach: 'Mi coach',
    invitation: 'Invitación',
    invitationDetail: 'Escribe el código que te dieron',
    haveInvitation: 'Tengo una invitación',
    enterTitle: '¿Alguien te invitó?',
    'enterDetail.member':
      'Tu coach puede darte un lugar en su suscripción. Antes de aceptar verás qué vas a compartir.',
    'enterDetail.ambassador': 'Escribe el código de quien te invitó para aparecer en su equipo.',
    seatActive: 'Tienes un lugar en su suscripción.',
    seatInactive:
      'Su suscripción terminó y tu lugar no está activo. Tus hábitos diarios siguen siendo gratis.',
    sees: 'Lo único que ve tu coach',
    'field.name': 'Tu nombre',
    'field.openedToday': 'Si hoy abriste la app',
    'field.streak': 'Tu racha',
    'field.daysSinceLastOpen': 'Cuántos días llevas sin abrirla',
    yes: 'Sí',
    no: 'No',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    staysPrivate: 'Tu peso, medidas, fotos, comidas, ejercicio, diario y dinero son solo tuyos.',
    coachKeepsCard:
      'Tu coach puede anotar tu nombre, teléfono, idioma y compras. Si te vas, conserva esas notas.',
    storeKeepsBilling: 'Pagas tu propia suscripción. La tienda te seguirá cobrando hasta que la canceles.',
    manageSubscription: 'Administrar mi suscripción',
    changeCoach: 'Cambiar de coach',
    leave: 'Dejar a mi coach',
    leaveTitle: '¿Dejar a {{name}}?',
    leaveDetail:
      'Ya no verá tu actividad y dejarás tu lugar en su suscripción. Conservas tus datos, tu racha y tus hábitos diarios.',
    leaveConfirm: 'Sí, salir',
    removedTitle: 'Tu coach liberó tu lugar',
    removedDetail:
      'Ya no estás en su suscripción y ya no ve tu actividad. Conservas tus datos, tu racha y tus hábitos diarios.',
    removedGrace: 'Puedes seguir usando todas las funciones hasta el {{date}}.',
    understood: 'Entendido',
  },
});
