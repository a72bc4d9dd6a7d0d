import { defineStrings } from '../../i18n/strings';

export const lockStrings = defineStrings({
  namespace: 'locks',
  en: {
    'title.newMealPlan': 'New meal plans need a subscription',
    'detail.newMealPlan': 'Get a fresh plan whenever your routine changes. The one you have stays yours.',
    'title.platePhoto': 'Plate photos need a subscription',
    'detail.platePhoto': 'Get portions and calories from a photo. Logging by hand is always free.',
    'title.newProgressPhoto': 'New progress photos need a subscription',
    'detail.newProgressPhoto': 'See your before and after side by side. The photos you have stay yours.',
    'title.posting': 'Posting needs a subscription',
    'detail.posting': 'Share your wins with the community. Reading and liking are always free.',
    'title.businessRead': 'The business tools need an ambassador plan',
    'detail.businessRead': 'Keep your clients, sales and profit in one place.',
    'title.businessWrite': 'Your business is read-only',
    'detail.businessWrite':
      'You can still see and export everything. Making changes needs an ambassador plan.',
    coverageEnded: "Your seat in your coach's subscription is no longer active.",
    seePlans: 'See plans',
  },
  es: {
    'title.newMealPlan': 'Para crear otro plan necesitas una suscripción',
    'detail.newMealPlan':
      'Ten un plan nuevo cada vez que cambie tu rutina. El que ya tienes sigue siendo tuyo.',
    'title.platePhoto': 'Para la foto del plato necesitas una suscripción',
    'detail.platePhoto': 'Calcula porciones y calorías con una foto. Anotar a mano siempre es gratis.',
    'title.newProgressPhoto': 'Para agregar fotos necesitas una suscripción',
    'detail.newProgressPhoto': 'Compara tu antes y después. Las fotos que ya tienes siguen siendo tuyas.',
    'title.posting': 'Para publicar necesitas una suscripción',
    'detail.posting': 'Comparte tus logros con la comunidad. Leer y dar me gusta siempre es gratis.',
    'title.businessRead': 'Para llevar tu negocio necesitas un plan de embajador',
    'detail.businessRead': 'Ten tus clientes, ventas y ganancias en un solo lugar.',
    'title.businessWrite': 'Tu negocio está en modo de lectura',
    'detail.businessWrite': 'Puedes ver y exportar todo. Para hacer cambios necesitas un plan de embajador.',
    coverageEnded: 'Tu lugar en la suscripción de tu coach ya no está activo.',
    seePlans: 'Ver planes',
  },
});
