import { listPeriodMonths, type Period } from '../../domain/period';
import type { Account } from '../../state/account';
import { getAccountDirectory } from '../../storage/account-locations';
import { buildMonthRows, type ExportData } from './csv-rows';
import { formatCsv } from './format-csv';

/** Opens the share sheet with a file such as "turnout-2026-03.csv". */
export async function sharePeriodCsv({ platform, userId }: Account, period: Period, data: ExportData): Promise<void> {
  const { documents, fileSystem } = platform;
  const rows = listPeriodMonths(period).flatMap((month) => buildMonthRows(data, month));
  const directory = `${getAccountDirectory(userId)}/exports`;
  const path = `${directory}/turnout-${period.kind === 'year' ? period.year : period.month}.csv`;

  await fileSystem.createDirectory(directory);
  try {
    await fileSystem.writeText(path, formatCsv(rows, data.currency));
    await documents.shareFile(path, 'text/csv');
  } finally {
    await fileSystem.remove(path);
  }
}
