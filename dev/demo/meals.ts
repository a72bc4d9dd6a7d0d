import type { Locale } from '@triada/domain/i18n/locale';
import { parseMeal } from '@triada/domain/meals/parser/parse-meal';
import type { CustomFood, MealItem } from '@triada/domain/meals/records';
import { sumNutrients } from '@triada/domain/foods/nutrients';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import { mapValues } from 'es-toolkit';
import type { HistoryDay } from './history-day';
import { PERSONAS, type Persona } from './personas';

interface Menu {
  meals: { hour: number; probability: number; sentences: string[] }[];
  /** Its figures are those of the foods in `sentence`. */
  customFood: { name: string; sentence: string };
}

const US_MENU: Menu = {
  meals: [
    {
      hour: 7,
      probability: 1,
      sentences: [
        'a bowl of oatmeal, 2 eggs, a banana and coffee',
        '3 scrambled eggs, 2 slices of toast and coffee',
        'greek yogurt with half a cup of granola, blueberries and coffee',
      ],
    },
    {
      hour: 12,
      probability: 1,
      sentences: [
        'a turkey sandwich, an apple and a handful of almonds',
        '6 oz chicken, a cup of brown rice, black beans and half an avocado',
        'a can of tuna, 2 slices of whole wheat bread, salad and a pear',
      ],
    },
    { hour: 16, probability: 0.7, sentences: ['a protein shake', 'an apple and 2 tbsp peanut butter'] },
    {
      hour: 19,
      probability: 0.95,
      sentences: [
        '8 oz chicken, 1.5 cups of rice and broccoli',
        'salmon, a baked potato, green beans and a glass of milk',
        '6 oz steak, 2 sweet potatoes and salad',
      ],
    },
  ],
  customFood: { name: 'Sunday trail mix', sentence: '20 g almonds, 10 g walnuts and 20 g granola' },
};

const LACTOSE_FREE_MEXICAN_MENU: Menu = {
  meals: [
    {
      hour: 8,
      probability: 1,
      sentences: [
        '2 huevos, nopales, 3 tortillas y café',
        '2 huevos estrellados, frijoles, 2 tortillas y café',
        'avena, un plátano, papaya y café',
      ],
    },
    { hour: 11, probability: 0.6, sentences: ['2 guayabas', 'una manzana', 'un puño de cacahuates'] },
    {
      hour: 14,
      probability: 1,
      sentences: [
        'caldo de pollo, media taza de arroz y 2 tortillas',
        'un bistec, calabacitas, arroz rojo y 2 tortillas',
        'pescado a la plancha, arroz, ensalada y medio aguacate',
      ],
    },
    {
      hour: 20,
      probability: 0.9,
      sentences: ['una taza de frijoles, 2 tortillas y salsa verde', 'pollo deshebrado, 3 tortillas y té'],
    },
  ],
  customFood: {
    name: 'Sopa de mi mamá',
    sentence: '1 taza de lentejas, 1 zanahoria y 1 cucharadita de aceite',
  },
};

const MEXICAN_MENU: Menu = {
  meals: [
    {
      hour: 7,
      probability: 1,
      sentences: [
        'avena, un plátano, un puño de nueces y café con leche',
        '2 huevos revueltos, frijoles, 2 tortillas y café con leche',
        'batido de proteína, papaya y granola',
      ],
    },
    { hour: 11, probability: 0.8, sentences: ['yogur, fresas', 'una manzana y un puño de almendras'] },
    {
      hour: 14,
      probability: 1,
      sentences: [
        'pollo, verduras, arroz rojo y 3 tortillas',
        'salmón, arroz, ensalada y medio aguacate',
        'un bistec, nopales, frijoles y 4 tortillas',
      ],
    },
    {
      hour: 20,
      probability: 0.95,
      sentences: ['2 quesadillas, salsa verde y té', 'un bolillo, frijoles refritos, queso fresco y leche'],
    },
  ],
  customFood: { name: 'Mi licuado de la mañana', sentence: '1 vaso de leche, 1 plátano y 20 g de almendras' },
};

function selectMenu({ profile, email }: Persona): Menu {
  if (profile.locale === 'en') return US_MENU;
  return email === PERSONAS.client.email ? LACTOSE_FREE_MEXICAN_MENU : MEXICAN_MENU;
}

function parseItems(sentence: string, locale: Locale): MealItem[] {
  return parseMeal(sentence, locale).recognized.map((entry) => entry.item);
}

function buildCustomFood({ name, sentence }: Menu['customFood'], locale: Locale): CustomFood {
  return { name, ...mapValues(sumNutrients(parseItems(sentence, locale)), Math.round) };
}

export function buildMealChanges({ persona, date, dayIndex, random }: HistoryDay): Change[] {
  const { locale } = persona.profile;
  const menu = selectMenu(persona);
  const changes = menu.meals
    .filter(({ probability }) => random.nextBoolean(probability))
    .map(({ hour, sentences }) => {
      const time = [hour, random.nextInteger(0, 45)].map((part) => String(part).padStart(2, '0')).join(':');
      const items = parseItems(random.pickItem(sentences), locale);
      return buildCreate('mealLog', random.nextUuid(), {
        date,
        loggedOn: date,
        time,
        source: 'manual',
        items,
      });
    });
  if (dayIndex === 0)
    changes.push(buildCreate('customFood', random.nextUuid(), buildCustomFood(menu.customFood, locale)));
  return changes;
}
