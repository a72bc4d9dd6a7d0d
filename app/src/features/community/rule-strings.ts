import { defineStrings } from '../../i18n/strings';

/** A change to a rule needs a new `COMMUNITY_RULES_VERSION`. */
export const ruleStrings = defineStrings({
  namespace: 'communityRules',
  en: {
    title: 'Community rules',
    intro: 'This is a place to cheer each other on.',
    'title.respect': 'Be kind',
    'detail.respect': "We don't tolerate insults, harassment, hate or mocking anyone's body.",
    'title.selling': 'No selling or recruiting',
    'detail.selling': 'No products, brands, prices, invite codes or invitations to a business.',
    'title.earnings': 'No earnings claims',
    'detail.earnings': "Don't say or promise what anyone can earn.",
    'title.health': 'No cure claims',
    'detail.health':
      "Tell your own story. Don't promise results, say that something cures, or push extreme diets.",
    'title.photos': "Share only what's yours",
    'detail.photos': "No nudity, sexual content, or other people's photos or details.",
    enforcement: 'Moderators hide posts that break these rules, and can stop their authors from posting.',
    accept: 'I accept the rules',
    blockedTitle: 'Blocked people',
    noBlocks: "You haven't blocked anyone",
    noBlocksDetail: 'To block someone, open the options of one of their posts.',
    unblock: 'Unblock',
  },
  es: {
    title: 'Reglas de la comunidad',
    intro: 'Este espacio es para echarnos porras.',
    'title.respect': 'Trata bien a los demás',
    'detail.respect': 'No toleramos insultos, acoso, odio ni burlas sobre el cuerpo de nadie.',
    'title.selling': 'No vendas ni reclutes',
    'detail.selling':
      'Nada de productos, marcas, precios, códigos de invitación ni invitaciones a un negocio.',
    'title.earnings': 'No prometas ganancias',
    'detail.earnings': 'No digas ni prometas cuánto se puede ganar.',
    'title.health': 'No prometas curas',
    'detail.health':
      'Cuenta tu historia. No prometas resultados, no digas que algo cura ni recomiendes dietas extremas.',
    'title.photos': 'Comparte solo lo tuyo',
    'detail.photos': 'Sin desnudos, contenido sexual, ni fotos o datos de otras personas.',
    enforcement:
      'Los moderadores ocultan lo que rompe estas reglas y pueden impedir que alguien siga publicando.',
    accept: 'Acepto las reglas',
    blockedTitle: 'Personas bloqueadas',
    noBlocks: 'No has bloqueado a nadie',
    noBlocksDetail: 'Para bloquear a alguien, abre las opciones de una de sus publicaciones.',
    unblock: 'Desbloquear',
  },
});
