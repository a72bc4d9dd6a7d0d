import { stemWord } from '../word-forms';

export function buildKeySet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/).map(stemWord));
}

const TACO_FILLINGS =
  'pastor suadero bistec asada carnitas barbacoa birria tripa lengua cabeza chorizo cochinita';

/** Foods that are ordered by filling or flavor. */
export const ELIDED_NOUN_KEYS = buildKeySet(`
  taco taquito tamal quesadilla gordita sope tlacoyo huarache tostada torta burrito enchilada empanada flauta
  sandwich pizza hamburguesa dona galleta paleta agua atole jugo licuado`);

/** Dishes that take any number of fillings or toppings. */
export const SAVORY_DISH_KEYS = buildKeySet(`
  taco quesadilla gordita sope huarache torta burrito wrap sandwich panini sub pizza omelet omelette
  hamburguesa hamburger burger cheeseburger`);

export const SWEET_DISH_KEYS = buildKeySet('pancake waffle muffin cookie cake smoothie milkshake');

export const TACO_FILLING_KEYS = buildKeySet(TACO_FILLINGS);

export const TORTILLA_VARIETY_KEYS = buildKeySet('harina maiz');

/** Words that name a variety of such a food by themselves. */
export const VARIETY_KEYS = buildKeySet(`
  ${TACO_FILLINGS} pollo res puerco queso rajas mole dulce verde rojo roja
  chicken beef steak pork fish shrimp bean cheese ham turkey tuna pepperoni sausage veggie hawaiian supreme`);
