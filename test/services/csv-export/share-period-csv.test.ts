import Papa from 'papaparse';

import type { AccountingEntry } from '../../../src/domain/accounting';
import { sumBy } from '../../../src/domain/numbers';
import type { Period } from '../../../src/domain/period';
import { sharePeriodCsv } from '../../../src/services/csv-export/share-period-csv';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import type { Language } from '../../../src/shared/i18n/language';
import { getAccountDirectory } from '../../../src/storage/account-locations';
import { createInputsWithDays } from '../../factories/calendar';
import { createAccountingEntry, createAllowance, createPayRules, createTotalsInputs } from '../../factories/pay';
import { openTestAccount } from '../../support/open-test-account';

const DEDUCTION = createAccountingEntry({ type: 'deduction', label: 'Dues', amount: 735 });

type ExportOptions = { period?: Period; entries?: AccountingEntry[]; language?: Language };

async function exportCsv({
  period = { kind: 'month', month: '2026-03' },
  entries = [],
  language = 'en',
}: ExportOptions = {}) {
  const { account, platform } = await openTestAccount();
  initializeI18n(language);
  const inputs = createTotalsInputs({
    calendar: createInputsWithDays({ '2026-03-10': '15:30-00:00' }),
    payRules: [createPayRules({ allowances: [createAllowance({ rate: 1000 })], withholdingBasisPoints: 1500 })],
  });
  await sharePeriodCsv(account, period, { inputs, entries, currency: 'EUR', now: platform.clock.now() });

  const [file] = platform.documents.sharedFiles;
  const text = new TextDecoder().decode(file?.bytes);
  const rows = Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: language === 'pt' ? ';' : ',',
  }).data;
  return { file, rows, account };
}

test('a month is shared as a CSV file named after it', async () => {
  const { file } = await exportCsv();
  expect(file).toMatchObject({ name: 'turnout-2026-03.csv', mimeType: 'text/csv' });
});

test('the file starts with the UTF-8 byte order mark', async () => {
  const { file } = await exportCsv();
  expect([...(file?.bytes.slice(0, 3) ?? [])]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a shift has its times and decimal hours', async () => {
  const { rows } = await exportCsv();
  expect(rows.find((row) => row.Date === '2026-03-10')).toMatchObject({
    Start: '15:30',
    End: '00:00',
    Status: 'To come',
    'Hours worked': '8.5',
    'Overtime hours': '1.5',
    'Night hours': '2',
  });
});

test('a year has a row for each day', async () => {
  const { rows } = await exportCsv({ period: { kind: 'year', year: 2026 } });
  expect(rows.filter((row) => row.Status !== '')).toHaveLength(365);
});

test('the amount column sums to the net', async () => {
  const { rows } = await exportCsv({ entries: [createAccountingEntry({ amount: 2000 }), DEDUCTION] });
  expect(sumBy(rows, (row) => Number(row['Amount (EUR)'])).toFixed(2)).toBe('19.65');
  expect(rows.at(-1)?.['Net estimate (EUR)']).toBe('19.65');
});

test.each(['=1+1', '+351 210', '-5', '@SUM(A1)', ' =1\n+1'])('the label %j stays text', async (label) => {
  const { rows } = await exportCsv({ entries: [createAccountingEntry({ label })] });
  expect(rows.find((row) => row.Type === 'Other')?.Description).toBe(`'${label}`);
});

test('a label with delimiters, quotes and accents stays in one cell', async () => {
  const label = 'Prémio "Sul"; 1,5';
  const { rows } = await exportCsv({ entries: [createAccountingEntry({ label })] });
  expect(rows.find((row) => row.Type === 'Other')?.Description).toBe(label);
});

test('a negative amount stays a number', async () => {
  const { rows } = await exportCsv({ entries: [DEDUCTION] });
  expect(rows.find((row) => row.Type === 'Deduction')?.['Amount (EUR)']).toBe('-7.35');
});

test('Portuguese uses semicolons and decimal commas', async () => {
  const { rows } = await exportCsv({ entries: [DEDUCTION], language: 'pt' });
  expect(rows.find((row) => row.Tipo === 'Desconto')?.['Valor (EUR)']).toBe('-7,35');
  expect(rows.find((row) => row.Tipo === 'Serviço')?.['Horas trabalhadas']).toBe('8,5');
});

test('the file is removed after sharing', async () => {
  const { account } = await exportCsv();
  expect(await account.platform.fileSystem.listDirectory(`${getAccountDirectory(account.userId)}/exports`)).toEqual([]);
});
