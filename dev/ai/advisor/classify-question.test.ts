import { redactQuestion } from '@triada/domain/advisor/redact-question';
import { listCustomers } from '@triada/domain/business/customers';
import { expect, test } from 'vitest';
import { classifyQuestion } from './classify-question';

const cards = [{ id: 'rosa', name: 'Rosa Medina' }];
const customers = listCustomers({ cards, clients: [], summariesById: new Map(), fallbackName: '' });

function classifyTypedQuestion(question) {
  return classifyQuestion(redactQuestion(question, customers).text);
}

const QUESTIONS_BY_TOPIC = {
  debts: [
    '¿Quién me debe?',
    'pagos pendientes',
    'cuánto dinero tengo en la calle',
    'who is behind on payments',
    'kien me deve mas',
    'a quien le tengo que cobrar',
    'Who owes me?',
    'Is anybody behind on their payments?',
    'How much am I still waiting to get paid?',
    'who hasnt settled up',
    "who hasn't paid",
  ],
  repurchases: [
    '¿A quién se le acaba?',
    'quién necesita más producto',
    'a quien le puedo vender hoy',
    'recompras de esta semana',
    'Who is running out?',
    'who needs a refill',
    '¿A quiénes ya casi no les queda proteína?',
    'Who should be ordering again soon?',
  ],
  inactive: ['¿Quién no ha entrado?', 'clientas inactivas', 'Who has gone quiet?', "who isn't using the app"],
  sales: [
    '¿Cómo voy este mes?',
    'cuanto gane',
    'This month against last',
    'how much did I make',
    'whats my proffit',
    'cuanta gananica llevo',
    '¿Voy mejor o peor que el mes anterior?',
  ],
  bestProduct: [
    'Mi mejor producto',
    'que se vende mas',
    'My best product',
    'what sells most',
    '¿Qué sabor se vendió más?',
    '¿Qué es lo que más se me mueve?',
    "What's flying off the shelves?",
  ],
  bestCustomer: [
    'Mi mejor cliente',
    'quien me compra mas',
    'My best customer',
    'who buys the most',
    "Who's my number one buyer?",
    '¿Cuál es mi clienta estrella?',
  ],
  customer: ['cuanto me debe Rosa', 'what did Rossa buy'],
  actions: [
    'que hago hoy',
    'What should I do?',
    'a quien le marco',
    'Anything I need to handle today?',
    '¿Qué me toca hacer el día de hoy?',
  ],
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
    'how much will I make',
    'ventas de abril',
    'sales in 2025',
    'how much did I sell yesterday',
    'que producto se vende menos',
  ],
};

test.each(
  Object.entries(QUESTIONS_BY_TOPIC).flatMap(([topic, questions]) =>
    questions.map((question) => [question, topic]),
  ),
)('%j has topic %s', (question, expectedTopic) => {
  expect(classifyTypedQuestion(question).topic).toBe(expectedTopic);
});

test.each([
  ['How was last month?', 'lastMonth'],
  ['ventas del mes pasado', 'lastMonth'],
  ['como voy contra el mes pasado', 'thisMonth'],
  ['Am I ahead of last month?', 'thisMonth'],
  ['last months earnings', 'lastMonth'],
  ['best product this month', 'thisMonth'],
])('%j has period %s', (question, expectedPeriod) => {
  expect(classifyTypedQuestion(question).period).toBe(expectedPeriod);
});
