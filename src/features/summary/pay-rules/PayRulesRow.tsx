import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPayRulesOn } from '../../../domain/pay-rules';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ListRow } from '../../../shared/ui/ListRow';
import { useToday } from '../../../state/clock-hooks';
import { useAccountState } from '../../../state/context';

export function PayRulesRow(): ReactElement {
  const { t } = useTranslation('pay');
  const navigation = useRootNavigation();
  const today = useToday();
  const count = useAccountState((state) => getPayRulesOn(state.payRules, today).allowances.length);
  return (
    <ListRow
      icon="payments"
      title={t('rules.title')}
      value={count > 0 ? t('rules.allowanceCount', { count }) : undefined}
      onPress={() => navigation.navigate('PayRules')}
    />
  );
}
