import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, type IsoMonth } from '../../../domain/dates';
import { hasRates } from '../../../domain/pay-rules';
import { formatDate } from '../../../shared/i18n/format-date';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { Banner } from '../../../shared/ui/Banner';
import { useAccountState } from '../../../state/context';

export function NoRatesBanner({ month }: { month: IsoMonth }): ReactElement {
  const { t } = useTranslation('pay');
  const navigation = useRootNavigation();
  const laterRules = useAccountState((state) =>
    state.payRules.find((rules) => getMonth(rules.validFrom) > month && hasRates(rules)),
  );
  const hasRules = useAccountState((state) => state.payRules.length > 0);
  const message = laterRules
    ? t('accounting.laterRatesMessage', { date: formatDate(laterRules.validFrom, 'dayMonthYear') })
    : t('accounting.noRatesMessage');
  return (
    <Banner
      variant="info"
      icon="payments"
      title={t(laterRules ? 'accounting.laterRatesTitle' : 'accounting.noRatesTitle')}
      message={message}
      action={{
        label: t('accounting.setRates'),
        onPress: () => navigation.navigate(hasRules ? 'PayRules' : 'PayRulesForm'),
      }}
    />
  );
}
