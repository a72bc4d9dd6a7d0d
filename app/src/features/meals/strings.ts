import { defineStrings } from '../../i18n/strings';

export const mealStrings = defineStrings({
  namespace: 'meals',
  en: {
    meals: 'Meals',
    noMeals: 'Nothing logged yet. Add what you ate, even if it was small.',
    addMeal: 'Add a meal',
    kcal: '{{kcal}} kcal',
    food: 'What did you eat?',
    foodError: 'Type what you ate.',
    calories: 'Calories',
    caloriesError: 'Type a number from 0 to {{max}}.',
  },
  es: {
    meals: 'Comidas',
    noMeals: 'Aún no registras nada. Agrega lo que comiste, aunque sea poquito.',
    addMeal: 'Agregar comida',
    kcal: '{{kcal}} kcal',
    food: '¿Qué comiste?',
    foodError: 'Escribe lo que comiste.',
    calories: 'Calorías',
    caloriesError: 'Escribe un número de 0 a {{max}}.',
  },
});
