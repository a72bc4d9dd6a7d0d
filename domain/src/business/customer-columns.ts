import { foldText } from '../input/fold-text';
import { PAYMENT_WORDS } from './customer-line';

/** In priority order. A spreadsheet puts tabs on the clipboard. */
const DELIMITERS = ['\t', ';', '|', ','];

// prettier-ignore
const USED_COLUMN_WORDS = new Set([
  'nombre', 'nombres', 'apellido', 'apellidos', 'cliente', 'clienta', 'telefono', 'tel', 'celular', 'cel',
  'whatsapp', 'numero', 'debe', 'deuda', 'adeudo', 'saldo', 'monto', 'cantidad', 'total', 'resta', 'pendiente',
  'name', 'customer', 'client', 'phone', 'cell', 'mobile', 'number', 'owes', 'owed', 'balance', 'amount',
  'first', 'last', 'full',
]);

// prettier-ignore
const UNUSED_COLUMN_WORDS = new Set([
  'edad', 'peso', 'correo', 'direccion', 'domicilio', 'colonia', 'ciudad', 'fecha', 'cumpleanos', 'producto',
  'productos', 'nota', 'notas', 'observaciones', 'comentarios', 'folio',
  'age', 'weight', 'email', 'mail', 'address', 'city', 'zip', 'date', 'birthday', 'product', 'products', 'note',
  'notes', 'comments',
]);

function listWords(text: string): string[] {
  return foldText(text).match(/[a-z]{3,}/g) ?? [];
}

function isColumnWord(word = ''): boolean {
  return [USED_COLUMN_WORDS, UNUSED_COLUMN_WORDS, PAYMENT_WORDS].some((words) => words.has(word));
}

export function isHeader(line: string): boolean {
  const words = listWords(line);
  return !/\d/.test(line) && isColumnWord(words[0]) && words.filter(isColumnWord).length > words.length / 2;
}

/**
 * Removes the cells of `row` that `header` names as neither name, phone nor debt, and labels payments, so that
 * none is read as a debt. Returns null if `header` has such a column and the cells don't align with it.
 */
export function selectCustomerCells(row: string, header: string): string | null {
  const delimiter = DELIMITERS.find((candidate) => header.includes(candidate));
  if (delimiter === undefined) return row;

  const columns = header
    .split(delimiter)
    .map(listWords)
    .map((words) => ({
      isUnused: words.some((word) => UNUSED_COLUMN_WORDS.has(word)),
      paymentLabel: words.find((word) => PAYMENT_WORDS.has(word)),
    }));
  const cells = row.split(delimiter);
  if (cells.length > columns.length)
    return columns.some(({ isUnused, paymentLabel }) => isUnused || paymentLabel !== undefined) ? null : row;

  return cells
    .flatMap((cell, index) => {
      const { isUnused, paymentLabel } = columns[index] ?? {};
      if (isUnused) return [];
      return paymentLabel === undefined || !/\w/.test(cell) ? cell : `${paymentLabel} ${cell}`;
    })
    .join('\t');
}
