import { defineStrings } from '../../i18n/strings';

export const plateStrings = defineStrings({
  namespace: 'plates',
  en: {
    title: 'Plate photo',
    photoLabel: 'Photo of your plate',
    introTitle: 'Take a photo of your plate',
    introDetail: 'You get approximate portions and calories, and can correct them before saving.',
    'tip.frame': 'The whole plate, from above',
    'tip.light': 'In good light',
    privacy: 'Sent for analysis. Never posted.',

    analyzing: 'Looking at your plate',
    analyze: 'Identify the food',
    enterManually: 'Enter it by hand',
    changePhoto: 'Use another photo',
    notIdentified: "Couldn't identify food",
    notIdentifiedDetail: 'Type what you ate, and the photo is saved with it.',
    'error.modelLoading': 'The photo model is getting ready. Try again in a minute.',
    'error.queueFull': 'Many photos are waiting right now. Try again in a moment.',
    'error.dailyLimit':
      "You've reached the limit of {{max}} photos in a day. You can still enter this meal by hand.",
    'error.unavailable': "Photo analysis isn't available right now. You can still enter this meal by hand.",

    onYourPlate: 'On your plate',
    approximate: 'Approximate',
    portionHint: 'Typical portions. Adjust them to match yours.',
    alternativesTo: 'Instead of {{food}}',
    allergenWarning: "A photo can't show allergens. Check the ingredients yourself.",
    anythingMissing: 'Anything missing?',
    saveToLog: 'Save to log',
  },
  es: {
    title: 'Foto del plato',
    photoLabel: 'Foto de tu plato',
    introTitle: 'Tómale una foto a tu plato',
    introDetail: 'Verás porciones y calorías aproximadas, y podrás corregirlas antes de guardar.',
    'tip.frame': 'Desde arriba, con el plato entero',
    'tip.light': 'Con buena luz',
    privacy: 'Se envía para analizarla. Nunca se publica.',

    analyzing: 'Revisando tu plato',
    analyze: 'Identificar la comida',
    enterManually: 'Anotar a mano',
    changePhoto: 'Usar otra foto',
    notIdentified: 'No se pudo identificar la comida',
    notIdentifiedDetail: 'Escribe lo que comiste y la foto se guarda también.',
    'error.modelLoading': 'El modelo de fotos se está preparando. Intenta de nuevo en un minuto.',
    'error.queueFull': 'Hay muchas fotos en espera. Intenta de nuevo en un momento.',
    'error.dailyLimit': 'Llegaste al límite de {{max}} fotos en un día. Puedes anotar esta comida a mano.',
    'error.unavailable':
      'El análisis de fotos no está disponible por ahora. Puedes anotar esta comida a mano.',

    onYourPlate: 'En tu plato',
    approximate: 'Aproximado',
    portionHint: 'Son porciones típicas. Ajústalas a las tuyas.',
    alternativesTo: 'En lugar de {{food}}',
    allergenWarning: 'Una foto no muestra los alérgenos. Revisa tú los ingredientes.',
    anythingMissing: '¿Falta algo?',
    saveToLog: 'Guardar en el registro',
  },
});
