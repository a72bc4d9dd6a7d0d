import { findFood } from '../foods/foods';
import { buildProfile } from './fixtures';

export function buildPlanInputs(overrides = {}) {
  return { ...buildProfile(), diet: {}, weightKg: 80, currentYear: 2027, ...overrides };
}

export function buildProposedItem(foodId, overrides = {}) {
  const { name, serving } = findFood(foodId);
  return {
    foodId,
    food: name.en,
    qty: serving.quantity,
    unit: serving.unit,
    kcal: serving.kcal,
    ...overrides,
  };
}

/** Seven equal days with no animal product or allergen, whose breakfast starts with `extraItems`. */
export function buildProposal(extraItems = []) {
  const buildItems = (foodIds) => foodIds.map((foodId) => buildProposedItem(foodId));
  const meals = [
    {
      time: '07:00',
      name: 'breakfast',
      items: [...extraItems, ...buildItems(['corn-tortilla', 'black-beans', 'banana'])],
    },
    { time: '14:00', name: 'lunch', items: buildItems(['lentils', 'white-rice', 'avocado']) },
    { time: '20:00', name: 'dinner', items: buildItems(['chickpeas', 'quinoa', 'pumpkin-seeds']) },
  ];
  return { days: Array.from({ length: 7 }, () => ({ meals })) };
}
