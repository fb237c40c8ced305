import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../shared/i18n/format-number';
import { Badge } from '../../../shared/ui/Badge';
import { useCurrency } from '../../../state/pay-hooks';

/** `difference` is the effect on net pay, in minor currency units. */
export function DifferenceBadge({ difference }: { difference: number }): ReactElement {
  const { t } = useTranslation('pay');
  const amount = formatMoney(Math.abs(difference), useCurrency());
  if (difference === 0) return <Badge label={t('payslip.matches')} />;
  return difference < 0 ? (
    <Badge variant="danger" label={t('payslip.less', { amount })} />
  ) : (
    <Badge variant="warning" label={t('payslip.more', { amount })} />
  );
}
