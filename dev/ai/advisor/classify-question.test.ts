import { expect, test } from 'vitest';
import { classifyQuestion } from './classify-question';

const QUESTIONS_BY_TOPIC = {
  debts: [
    '¿Quién me debe?',
    'pagos pendientes',
    'cuánto dinero tengo en la calle',
    'who is behind on payments',
    'kien me deve mas',
    'a quien le tengo que cobrar',
    'Who owes me?',
    "who hasn't paid",
  ],
  repurchases: [
    '¿A quién se le acaba?',
    'quién necesita más producto',
    'a quien le puedo vender hoy',
    'recompras de esta semana',
    'Who is running out?',
    'who needs a refill',
  ],
  inactive: ['¿Quién no ha entrado?', 'clientas inactivas', 'Who has gone quiet?', "who isn't using the app"],
  sales: ['¿Cómo voy este mes?', 'cuanto gane', 'This month against last', 'how much did I make'],
  bestProduct: ['Mi mejor producto', 'que se vende mas', 'My best product', 'what sells most'],
  bestCustomer: ['Mi mejor cliente', 'quien me compra mas', 'My best customer', 'who buys the most'],
  customer: ['cuanto me debe [customer]'],
  actions: ['que hago hoy', 'What should I do?'],
  unknown: [
    'va a llover?',
    'hello',
    'what is the best product for diabetes',
    'cual es el mejor producto para bajar de peso',
    'how much tax do I owe',
    'cuanto cobre este mes',
    'como va mi equipo',
    'como borro una venta',
    'cuanto voy a ganar',
    'how much did I sell yesterday',
    'que producto se vende menos',
  ],
};

test.each(
  Object.entries(QUESTIONS_BY_TOPIC).flatMap(([topic, questions]) =>
    questions.map((question) => [question, topic]),
  ),
)('%j has topic %s', (question, expectedTopic) => {
  expect(classifyQuestion(question).topic).toBe(expectedTopic);
});

test.each([
  ['How was last month?', 'lastMonth'],
  ['ventas del mes pasado', 'lastMonth'],
  ['como voy contra el mes pasado', 'thisMonth'],
  ['best product this month', 'thisMonth'],
])('%j has period %s', (question, expectedPeriod) => {
  expect(classifyQuestion(question).period).toBe(expectedPeriod);
});
