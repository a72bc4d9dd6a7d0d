import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInvalidLines, MAX_LIST_LINES, parseCustomerList } from './customer-list';
import { customerSchema } from './records';

const ANA = { name: 'Ana López', phone: '+525512345678', owedCents: 116_050 };

function parseLine(text, country = 'MX') {
  return parseCustomerList(text, country, [])[0];
}

function listStatuses(text, existingCustomers = []) {
  return parseCustomerList(text, 'MX', existingCustomers).map((line) => line.status);
}

test.each([
  'Ana López, 5512345678, 1160.50',
  'Ana López,5512345678,1,160.50',
  'Ana López;55 1234 5678;1160,5',
  'Ana López;55 1234 5678;1 160,50',
  'Ana\tLópez\t(55) 1234-5678\t$1,160.50',
  '"Ana López","5512345678","1,160.50"',
  'Ana López 55 12 34 56 78 1160.50',
  'Ana López 1160.50 55 1234 5678',
  '5512345678 Ana López 1160.50',
  'Ana López-5512345678-1160.50',
  'Ana López – 551 234 5678 – $ 1,160.50 MXN',
  '12. Ana López tel: 044 55 1234 5678 me debe 1160.50 pesos',
  '1\tAna López\t525512345678\t1160.5',
  '• Ana López \u202a+52 1 55 1234 5678\u202c (debe $1,160.50)',
  '8/1/27, 10:15 a. m. - Lupita: Ana López 5512345678 1160.50',
  '1️⃣ Ana López 5512345678 deve 1160.50',
  '[8/1/27, 10:15] Lupita: Ana López 5512345678 1160.50',
  '\ufeff| Ana  Lo\u0301pez | 55\u00a01234\u00a05678 | 1.160,50 |',
])('reads the name, phone and debt in %j', (text) => {
  expect(parseLine(text).customer).toEqual(ANA);
});

test.each([
  ["Ma. José O'Neil-Ruiz", { name: "Ma. José O'Neil-Ruiz" }],
  ['Ana (vecina),,350', { name: 'Ana (vecina)', owedCents: 35_000 }],
  ['Ana - 350', { name: 'Ana', owedCents: 35_000 }],
  ['350 Ana', { name: 'Ana', owedCents: 35_000 }],
  ['Ana 1200 55 1234 5678', { name: 'Ana', phone: ANA.phone, owedCents: 120_000 }],
  ['Ana, N/A, 0', { name: 'Ana' }],
  ['Lupita depto 4', { name: 'Lupita depto 4' }],
  ['Chela del 302 debe 150', { name: 'Chela del 302', owedCents: 15_000 }],
  ['Ana #2, 55 1234 5678', { name: 'Ana #2', phone: ANA.phone }],
  ['Rosa ya pagó', { name: 'Rosa' }],
  ['My Linh 40', { name: 'My Linh', owedCents: 4000 }],
  ['Abril', { name: 'Abril' }],
  ['Julio 2000', { name: 'Julio', owedCents: 200_000 }],
  ['Ana no debe nada', { name: 'Ana' }],
  ['Ana +1 (512) 555-0142 20', { name: 'Ana', phone: '+15125550142', owedCents: 2000 }],
  ['Ana, +34 612 34 56 78', { name: 'Ana', phone: '+34612345678' }],
])('reads %j', (text, expected) => {
  expect(parseLine(text).customer).toEqual(expected);
});

test("a phone with no country code takes the seller's country", () => {
  expect(parseLine('Dana 512.555.0142', 'US').customer.phone).toBe('+15125550142');
});

test.each([
  ['Ana 1.160', 'amount'],
  ['Ana 200 300', 'amount'],
  ['Ana, -200', 'amount'],
  ['Ana, (200.00)', 'amount'],
  ['Ana pagó 200', 'amount'],
  ['Ana liquidó 200', 'amount'],
  ['Ana le debo 200', 'amount'],
  ['Ana 200 ✅', 'amount'],
  ['Ana\t#¡DIV/0!', 'amount'],
  ['~Ana 200~', 'amount'],
  ['Ana debe mil quinientos', 'amount'],
  ['Ana, Bety, Carla', 'severalNames'],
  ['Ana 200, Luis 300', 'amount'],
  ['Ana 12/10/2026', 'amount'],
  ['Ana 551234567', 'phone'],
  ['Ana 1234 5678, 350', 'phone'],
  ['Ana 2 batidos', 'extraText'],
  ['Ana ana@example.com', 'extraText'],
  ['5512345678, 350', 'name'],
])('reports %j as an error in the %s', (text, error) => {
  expect(parseLine(text)).toMatchObject({ status: 'invalid', error });
});

test('ignores a title, a header, empty rows and a total', () => {
  const text = 'Libreta enero 2027\r\n\r\nNOMBRE;Teléfono;Debe\r\nAna;;350\r\n;;\r\nTotal;;350';
  expect(listStatuses(text)).toEqual(['ignored', 'ignored', 'new', 'ignored']);
});

test('marks a customer who exists or is listed twice as a duplicate', () => {
  expect(listStatuses('ANA LOPEZ\nLuis 200\nluis 200', [ANA])).toEqual(['duplicate', 'new', 'duplicate']);
});

test('a repeated name with another amount is reported, not skipped', () => {
  expect(parseCustomerList('Ana 200\nAna 350', 'MX', [])[1]).toMatchObject({ error: 'conflictingAmount' });
});

test.each(['Enero 2027', 'ENERO', 'Julio de 2026', '*Me deben*', 'Pendientes de cobro'])(
  'ignores the heading %j',
  (text) => {
    expect(listStatuses(text)).toEqual(['ignored']);
  },
);

test.each([
  ['1 Ana\n2 Bety\n4 Carla', [undefined, undefined, undefined]],
  ['31 Ana\n32 Bety 50', [undefined, 5000]],
  ['200 Ana\n250 Bety', [20_000, 25_000]],
])('tells row numbers from amounts in %j', (text, expectedAmounts) => {
  expect(parseCustomerList(text, 'MX', []).map((line) => line.customer.owedCents)).toEqual(expectedAmounts);
});

test("leaves out a spreadsheet's other columns", () => {
  const text =
    'Nombre\tEdad\tTel\tCorreo\tDebe\tNotas\nAna López\t45\t5512345678\tana@example.com\t1,160.50\tfresa';
  expect(parseCustomerList(text, 'MX', [])[1].customer).toEqual(ANA);
});

test('an amount in a column of payments is not read as a debt', () => {
  expect(listStatuses('Nombre,Abono\nAna,200\nBety,')).toEqual(['ignored', 'invalid', 'new']);
});

test('the lines left to correct keep their header', () => {
  const lines = parseCustomerList('Nombre,Abono\nAna,200\nBety,', 'MX', []);
  expect(formatInvalidLines(lines)).toBe('Nombre,Abono\nAna,200');
});

test('a namesake with another phone is a new customer', () => {
  expect(listStatuses('Ana López 5587654321', [ANA])).toEqual(['new']);
});

test('refuses a list over the line limit', () => {
  expect(parseCustomerList('Ana\n'.repeat(MAX_LIST_LINES + 1), 'MX', [])).toBeNull();
});

test('every customer that it accepts is a valid record', () => {
  const tokenArbitrary = fc.oneof(
    fc.constantFrom('Ana', ' ', ',', '+', '$', '\n', '\0'),
    fc.nat().map(String),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(fc.array(tokenArbitrary), (tokens) => {
    const customers = parseCustomerList(tokens.join(''), 'MX', []).flatMap((line) => line.customer ?? []);
    return customers.every(({ name, phone }) => customerSchema.safeParse({ name, phone }).success);
  });
  fc.assert(property, { numRuns: 1000 });
});
