import i18next from 'i18next';
import Papa from 'papaparse';

import { formatAmountInput } from '../../domain/number-input';
import { getDecimalSeparator } from '../../shared/i18n/decimal-separator';
import { AMOUNT_COLUMNS, type CsvRow, NUMBER_COLUMNS, TEXT_COLUMNS } from './csv-rows';

/** Excel reads a CSV file as UTF-8 only after a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Keeps the sum of a year's decimal hours within one minute of the exact total. */
const FRACTION_DIGITS = 5;

const FORMULA_START = /^\s*[=+\-@]/;

/** A language with a decimal comma gets semicolons between cells, as its spreadsheets expect. */
export function formatCsv(rows: readonly CsvRow[], currency: string): string {
  const decimalSeparator = getDecimalSeparator();
  const fields = [...TEXT_COLUMNS, ...NUMBER_COLUMNS, ...AMOUNT_COLUMNS].map((column) =>
    i18next.t(`summary:export.columns.${column}`, { currency }),
  );
  const data = rows.map((row) => formatCells(row, currency, decimalSeparator));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields, data },
      {
        delimiter: decimalSeparator === ',' ? ';' : ',',
        quotes: fields.map((_, columnIndex) => columnIndex < TEXT_COLUMNS.length),
      },
    )
  );
}

function formatCells(row: CsvRow, currency: string, decimalSeparator: string): string[] {
  const formatNumberCell = (value?: number): string =>
    value === undefined ? '' : String(Number(value.toFixed(FRACTION_DIGITS))).replace('.', decimalSeparator);
  const formatAmountCell = (amount?: number): string =>
    amount === undefined ? '' : formatAmountInput(amount, currency, decimalSeparator);
  return [
    ...TEXT_COLUMNS.map((column) => escapeFormula(row[column] ?? '')),
    ...NUMBER_COLUMNS.map((column) => formatNumberCell(row[column])),
    ...AMOUNT_COLUMNS.map((column) => formatAmountCell(row[column])),
  ];
}

/** Papa's `escapeFormulae` applies to every string, so it would also turn the amount "-7,35" into text. */
function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}
