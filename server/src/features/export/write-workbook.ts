import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { APP_NAME, type Locale } from '@triada/domain/i18n/locale';
import { DISPLAY_UNITS, type DisplayUnits } from '@triada/domain/profile/units';
import ExcelJS from 'exceljs';
import type { UserSession } from '../../http/router';
import { buildCellValue, buildColumn } from './columns';
import { readRecords } from './read-records';
import { loadRowContext, SHEETS } from './sheets';
import { WORKBOOK_STRINGS } from './strings';

async function loadDisplayUnits(session: UserSession): Promise<DisplayUnits> {
  for await (const profile of readRecords(session, 'profile')) return DISPLAY_UNITS[profile.units];
  return DISPLAY_UNITS.metric;
}

/** ExcelJS ignores backpressure. Yielding lets its compressor keep up, and waiting lets the reader keep up. */
async function waitForCapacity(output: Writable): Promise<void> {
  await setImmediate();
  while (output.writableNeedDrain) await once(output, 'drain');
}

/** Writes the XLSX workbook in `locale` and the user's units, and ends `output`. */
export async function writeWorkbook(output: Writable, session: UserSession, locale: Locale): Promise<void> {
  const strings = WORKBOOK_STRINGS[locale];
  const units = await loadDisplayUnits(session);
  const rowContext = await loadRowContext(session, locale);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  workbook.creator = APP_NAME;

  for (const { name, columnNames, readRows } of SHEETS) {
    const worksheet = workbook.addWorksheet(strings.sheets[name], {
      views: [{ state: 'frozen', ySplit: 1 }],
    });
    worksheet.columns = columnNames.map((columnName) => buildColumn(columnName, strings, units));
    worksheet.getRow(1).font = { bold: true };
    for await (const values of readRows(session, rowContext)) {
      const row = worksheet.addRow(
        columnNames.map((columnName) => buildCellValue(columnName, values[columnName], units)),
      );
      // ExcelJS caches styles by identity, and would serialize each cell's own copy again.
      row.eachCell((cell, columnNumber) => {
        cell.style = worksheet.getColumn(columnNumber).style;
      });
      row.commit();
      await waitForCapacity(output);
    }
    worksheet.commit();
  }
  await workbook.commit();
}
