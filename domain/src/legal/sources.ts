import { MAX_DEFICIT_KCAL, MIN_TARGET_KCAL } from '../meals/energy';
import type { LegalDocument } from './document';
import { REFERENCES } from './references';

export const SOURCES: LegalDocument = {
  en: {
    title: 'How we calculate',
    summary:
      'These figures are estimates for healthy adults, and are not medical advice. Here is where each one comes from.',
    listSections: () => [
      {
        heading: 'Your daily energy',
        paragraphs: [
          'The Mifflin-St Jeor equation estimates what you burn at rest from your weight, height, age and sex. We multiply it by 1.2, 1.375, 1.55 or 1.725, depending on how active you are.',
        ],
        links: [REFERENCES.energy],
      },
      {
        heading: 'Your target and its limits',
        paragraphs: [
          `To lose weight we subtract 20%, and never more than ${MAX_DEFICIT_KCAL} kcal. To gain we add 10%. No target goes under ${MIN_TARGET_KCAL.female} kcal for women or ${MIN_TARGET_KCAL.male} for men. We subtract nothing in pregnancy, while breastfeeding, or with a BMI under 18.5.`,
          'The split is our own: 1.2 to 1.6 g of protein per kilo, counting weight up to a BMI of 25 and staying within 15% to 30% of your energy, 30% from fat, and the rest from carbohydrates.',
        ],
        links: [REFERENCES.limits],
      },
      {
        heading: 'Foods',
        paragraphs: [
          'Calories and nutrients come from two databases of the US Department of Agriculture: FNDDS 2021–2023 and Standard Reference 28. A dish that they lack is estimated from a typical recipe or a similar food. Recipes and many portions were written by an AI model, and real ones vary.',
        ],
        links: [REFERENCES.foods],
      },
      {
        heading: 'Pregnancy and breastfeeding',
        paragraphs: [
          'Plans leave out alcohol and fish that is high in mercury. Ask your health professional what else you need.',
        ],
        links: [REFERENCES.pregnancy],
      },
      {
        heading: 'Workouts and weight',
        paragraphs: [
          "Each set counts toward its exercise's main muscle, as listed in free-exercise-db. Your strongest set is chosen with Epley's formula: load × (1 + reps ÷ 30).",
          'Your weight trend is a moving average that gives most importance to about the last 7 days.',
        ],
        links: [REFERENCES.exercises],
      },
      {
        heading: 'Sales and tax',
        paragraphs: [
          'In Mexico the price includes IVA, so the net is the price ÷ (1 + rate). In the US, tax goes on top of the price. Your cost is the list price less your discount, and your profit is the net less that cost. Each line is rounded to the cent.',
          "The tax shown beside a US subscription is an estimate at your state's base rate. The store decides what you pay.",
        ],
      },
    ],
  },
  es: {
    title: 'Cómo calculamos',
    summary:
      'Estas cifras son estimaciones para personas adultas sanas y no son consejo médico. Aquí ves de dónde sale cada una.',
    listSections: () => [
      {
        heading: 'Tu energía diaria',
        paragraphs: [
          'La ecuación de Mifflin-St Jeor estima lo que gastas en reposo según tu peso, estatura, edad y sexo. La multiplicamos por 1.2, 1.375, 1.55 o 1.725, según tu nivel de actividad.',
        ],
        links: [REFERENCES.energy],
      },
      {
        heading: 'Tu meta y sus límites',
        paragraphs: [
          `Para bajar de peso restamos 20%, y nunca más de ${MAX_DEFICIT_KCAL} kcal. Para subir sumamos 10%. Ninguna meta baja de ${MIN_TARGET_KCAL.female} kcal en mujeres ni de ${MIN_TARGET_KCAL.male} en hombres. No restamos nada en el embarazo, en la lactancia ni con un IMC menor de 18.5.`,
          'El reparto es criterio nuestro: de 1.2 a 1.6 g de proteína por kilo, contando el peso hasta un IMC de 25 y sin salir del 15% al 30% de tu energía, 30% de grasa y el resto de carbohidratos.',
        ],
        links: [REFERENCES.limits],
      },
      {
        heading: 'Alimentos',
        paragraphs: [
          'Las calorías y los nutrientes vienen de dos bases del Departamento de Agricultura de Estados Unidos: FNDDS 2021–2023 y Standard Reference 28. Un platillo que no aparece ahí se estima con una receta típica o un alimento parecido. Las recetas y muchas porciones las escribió un modelo de IA, y las reales varían.',
        ],
        links: [REFERENCES.foods],
      },
      {
        heading: 'Embarazo y lactancia',
        paragraphs: [
          'Los planes dejan fuera el alcohol y el pescado alto en mercurio. Pregunta a tu profesional de la salud qué más necesitas.',
        ],
        links: [REFERENCES.pregnancy],
      },
      {
        heading: 'Entrenamientos y peso',
        paragraphs: [
          'Cada serie cuenta para el músculo principal de su ejercicio, según free-exercise-db. Tu serie más fuerte se elige con la fórmula de Epley: carga × (1 + repeticiones ÷ 30).',
          'La tendencia de tu peso es un promedio móvil que da más importancia a los últimos 7 días, aproximadamente.',
        ],
        links: [REFERENCES.exercises],
      },
      {
        heading: 'Ventas e impuestos',
        paragraphs: [
          'En México el precio incluye IVA, así que el neto es el precio ÷ (1 + tasa). En Estados Unidos el impuesto se suma al precio. Tu costo es el precio de lista menos tu descuento, y tu ganancia es el neto menos ese costo. Cada renglón se redondea al centavo.',
          'El impuesto junto a una suscripción en Estados Unidos es una estimación con la tasa base de tu estado. La tienda decide cuánto pagas.',
        ],
      },
    ],
  },
};
