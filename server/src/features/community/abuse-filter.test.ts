import { getFoods } from '@triada/domain/foods/foods';
import { expect, test } from 'vitest';
import { isAbusiveText } from './abuse-filter';

// prettier-ignore
test.each([
  'Eres una PENDEJA', 'pendejoooo', 'p3nd3jo', '¡Puta!', '(puto)', 'hijo de put@', 'chinga   tu\nmadre', 'Estúpida',
  'pinche gorda', 'vete a la verga', 'maricón', 'zorrrra', 'mátate', 'das asco', 'fuck you', 'fuuuck', 'sh!t',
  'what a b1tch', 'a$$hole', 'kill yourself', 'you fat pig', 'retarded', 'faggot',
])('refuses %j', (text) => {
  expect(isAbusiveText(text)).toBe(true);
});

// prettier-ignore
test.each([
  'computadora', 'chile', 'huevos', 'concha', 'disputa', 'diputado', 'reputación', 'Cumplí 30 días', 'mi cumpleaños',
  'pan artesanal', 'meta semanal', 'mis análisis', 'frijol negro', 'Kike Vergara', 'Maricarmen', 'envergadura',
  'bañarse', 'hice rapel', 'un retardo', 'músculo', 'cálculo', 'una pera', 'paseé a mi perra', 'carne de cerdo',
  'un entrenamiento bestial', '¡qué chingón!', 'tinaco', 'espinacas', 'tomate', 'mis kilos', '455 kcal', '717 pasos',
  'plancha de 45s', 'spin class', 'assessment', 'cumin', 'rapeseed oil', 'shiitake', 'cocktail', 'Emily Dickinson',
  'pasta puttanesca', 'push it',
])('accepts %j', (text) => {
  expect(isAbusiveText(text)).toBe(false);
});

test('accepts every name in the food table', () => {
  const texts = new Set(JSON.stringify(getFoods()).split('"'));
  expect([...texts].filter(isAbusiveText)).toEqual([]);
});
