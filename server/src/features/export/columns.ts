import { convertFromMetric, type DisplayUnits } from '@triada/domain/profile/units';
import type { CellValue, Column } from 'exceljs';
import type { WorkbookStrings } from './strings';

export type ColumnName = keyof WorkbookStrings['columns'];

/** A value as records store it: dates as text, money in cents and measurements in metric units. */
export type StoredValue = string | number | undefined;

interface ColumnFormat {
  width?: number;
  isCents?: boolean;
  dimension?: keyof DisplayUnits;
}

const MIN_COLUMN_WIDTH = 12;
const MONEY_FORMAT: ColumnFormat = { isCents: true, width: 15 };
const NAME_FORMAT: ColumnFormat = { width: 32 };

const COLUMN_FORMATS: Partial<Record<ColumnName, ColumnFormat>> = {
  amount: MONEY_FORMAT,
  arm: { dimension: 'length' },
  chest: { dimension: 'length' },
  cost: MONEY_FORMAT,
  customer: NAME_FORMAT,
  distance: { dimension: 'distance' },
  exercise: NAME_FORMAT,
  food: NAME_FORMAT,
  hips: { dimension: 'length' },
  load: { dimension: 'weight' },
  note: { width: 48 },
  paidAtSale: MONEY_FORMAT,
  photo: { width: 44 },
  product: NAME_FORMAT,
  profit: MONEY_FORMAT,
  tax: MONEY_FORMAT,
  text: { width: 90 },
  total: MONEY_FORMAT,
  waist: { dimension: 'length' },
  weight: { dimension: 'weight' },
};

export function buildColumn(
  name: ColumnName,
  strings: WorkbookStrings,
  units: DisplayUnits,
): Partial<Column> {
  const { width = MIN_COLUMN_WIDTH, isCents, dimension } = COLUMN_FORMATS[name] ?? {};
  const header = strings.columns[name] + (dimension ? ` (${units[dimension].symbol})` : '');
  return {
    header,
    width: Math.max(width, header.length + 2),
    style: {
      alignment: { vertical: 'top', wrapText: true },
      ...(name === 'date' && { numFmt: 'yyyy-mm-dd' }),
      ...(isCents && { numFmt: '#,##0.00' }),
    },
  };
}

/** XLSX reads `_xHHHH_` as a character code, and XML forbids U+FFFE and U+FFFF. ExcelJS escapes neither. */
function escapeCellText(text: string): string {
  return text.replace(
    /_(?=x[\dA-Fa-f]{4}_)|[\uFFFE\uFFFF]/g,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function buildCellValue(name: ColumnName, value: StoredValue, units: DisplayUnits): CellValue {
  if (value === undefined) return null;
  // ExcelJS converts a Date in UTC, which is also how a bare date parses, so the server's zone can't shift it.
  if (name === 'date') return new Date(value);
  // Rich text is how ExcelJS writes an inline string. Shared strings would all stay in memory.
  if (typeof value === 'string') return value === '' ? null : { richText: [{ text: escapeCellText(value) }] };

  const { isCents, dimension } = COLUMN_FORMATS[name] ?? {};
  if (isCents) return value / 100;
  return dimension ? convertFromMetric(value, units[dimension], 2) : value;
}
