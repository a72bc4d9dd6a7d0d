import { defineStrings } from '../../i18n/strings';

export const purchaseStrings = defineStrings({
  namespace: 'purchase',
  en: {
    startTrial: 'Start my {{days}} free days',
    subscribe: 'Subscribe',
    openBusiness: 'Go to my business',
    changePlan: 'Change to {{plan}}',
    trialSummary: 'Then {{price}}. Cancel anytime.',
    priceSummary: '{{price}}. Cancel anytime.',
    monthlyPrice: '{{price}} a month',
    monthlyPricePlusTax: '{{price}} a month, plus tax',
    loadingPrices: 'Getting prices',
    pricesUnavailable: "We couldn't get the prices from {{store}}. Check your connection.",
    storeNotConfigured: "Purchases aren't available right now. You weren't charged.",
    confirmTitle: 'Before you continue',
    confirm: 'Continue to {{store}}',
    'unusedTime.refunded': 'Your new plan starts now. Apple refunds the unused part of your current one.',
    'unusedTime.runsOut':
      'You keep your current plan until {{date}}. The new plan and its price start that day.',
    'unusedTime.credited':
      'Your new plan starts now. Google Play credits the unused part of your current one as time on the new one, so your next charge moves.',
    fewerSeats:
      'No client is removed. With {{seatCount}} or more linked, new ones have to wait for a free seat.',
    losesBusiness:
      'When the change applies, your business becomes read-only, and your clients keep their seats for {{days}} more days.',
    coachBecomesUpline:
      "You'll join {{name}}'s team. They'll see your name and how many active clients you have, and no longer your streak or when you open the app.",
    referrerBecomesUpline:
      "If you entered someone's invitation, you'll join their team. They'll see your name and how many active clients you have.",
    'outcome.purchased': 'All set! Your plan is ready.',
    'outcome.scheduled': 'Done. Your plan changes at your next renewal.',
    'outcome.restored': 'We found your subscription and restored it.',
    'outcome.nothingToRestore': 'This {{store}} account has no active subscription.',
    'outcome.pending': 'Your payment is pending. Your plan starts as soon as {{store}} confirms it.',
    'outcome.dismissed': "You closed the purchase. You weren't charged.",
    'outcome.failed': "{{store}} couldn't complete the purchase. Check your payment method and try again.",
    'outcome.unconfirmed':
      "Your purchase is safe, but we couldn't confirm it yet. We'll keep trying, so don't buy it again.",
    'outcome.refused':
      "We couldn't verify this purchase with {{store}}. If you were charged, ask for a refund there.",
    'outcome.otherAccount':
      "This {{store}} account's subscription belongs to another {{appName}} account. Sign in to that one, or use your own {{store}} account.",
  },
  es: {
    startTrial: 'Empezar mis {{days}} días gratis',
    subscribe: 'Suscribirme',
    openBusiness: 'Ir a mi negocio',
    changePlan: 'Cambiar a {{plan}}',
    trialSummary: 'Luego, {{price}}. Cancela cuando quieras.',
    priceSummary: '{{price}}. Cancela cuando quieras.',
    monthlyPrice: '{{price}} al mes',
    monthlyPricePlusTax: '{{price}} al mes, más impuestos',
    loadingPrices: 'Consultando precios',
    pricesUnavailable: 'No pudimos consultar los precios en {{store}}. Revisa tu conexión.',
    storeNotConfigured: 'Por ahora no hay compras disponibles. No se te cobró nada.',
    confirmTitle: 'Antes de seguir',
    confirm: 'Continuar en {{store}}',
    'unusedTime.refunded': 'Tu nuevo plan empieza ahora. Apple te reembolsa lo que no usaste del actual.',
    'unusedTime.runsOut':
      'Conservas tu plan actual hasta el {{date}}. Ese día empiezan el nuevo plan y su precio.',
    'unusedTime.credited':
      'Tu nuevo plan empieza ahora. Google Play te abona lo que no usaste del actual como días del nuevo, así que cambia tu fecha de cobro.',
    fewerSeats:
      'Nadie pierde su lugar. Si tienes {{seatCount}} clientes vinculados o más, los nuevos esperan a que se libere uno.',
    losesBusiness:
      'Cuando se aplique el cambio, tu negocio queda en modo de lectura y tus clientes conservan su lugar {{days}} días más.',
    coachBecomesUpline:
      'Pasarás al equipo de {{name}}. Verá tu nombre y cuántos clientes activos tienes, y dejará de ver tu racha y cuándo abres la app.',
    referrerBecomesUpline:
      'Si usaste la invitación de alguien, pasarás a su equipo. Verá tu nombre y cuántos clientes activos tienes.',
    'outcome.purchased': '¡Listo! Ya puedes usar tu plan.',
    'outcome.scheduled': 'Listo. Tu plan cambia en tu próxima renovación.',
    'outcome.restored': 'Encontramos tu suscripción y ya la restauramos.',
    'outcome.nothingToRestore': 'Esta cuenta de {{store}} no tiene una suscripción activa.',
    'outcome.pending': 'Tu pago está pendiente. Tu plan empieza en cuanto {{store}} lo confirme.',
    'outcome.dismissed': 'Cerraste la compra. No se te cobró nada.',
    'outcome.failed': '{{store}} no pudo completar la compra. Revisa tu forma de pago e intenta de nuevo.',
    'outcome.unconfirmed':
      'Tu compra está a salvo, pero aún no podemos confirmarla. Seguiremos intentando; no la repitas.',
    'outcome.refused':
      'No pudimos verificar esta compra con {{store}}. Si se te cobró, pide ahí tu reembolso.',
    'outcome.otherAccount':
      'La suscripción de esta cuenta de {{store}} es de otra cuenta de {{appName}}. Entra con esa, o usa tu propia cuenta de {{store}}.',
  },
});
