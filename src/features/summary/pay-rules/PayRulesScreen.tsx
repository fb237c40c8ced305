import { Footnote } from '../../../shared/ui/Footnote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../../domain/dates';
import { DEFAULT_PAY_RULES, getPayRulesOn, type PayRules } from '../../../domain/pay-rules';
import { formatDate } from '../../../shared/i18n/format-date';
import { formatDuration } from '../../../shared/i18n/format-number';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { useToday } from '../../../state/clock-hooks';
import { useAccountState } from '../../../state/context';
import { AmountRow } from '../accounting/accounting-rows';
import { describeAllowanceTerms, formatBasisPoints } from '../accounting/pay-texts';

type RulesStatus = 'upcoming' | 'inForce' | 'ended';

export function PayRulesScreen({ navigation }: RootScreenProps<'PayRules'>): ReactElement {
  const { t } = useTranslation('pay');
  const payRules = useAccountState((state) => state.payRules);
  const today = useToday();
  const [firstRules] = payRules;

  function getStatus(rules: PayRules): RulesStatus {
    if (rules.validFrom > today) return 'upcoming';
    return rules === getPayRulesOn(payRules, today) ? 'inForce' : 'ended';
  }

  const addButton = (
    <Button
      label={t(firstRules ? 'rules.addNew' : 'rules.setUp')}
      onPress={() => navigation.navigate('PayRulesForm')}
    />
  );
  return (
    <Screen footer={addButton}>
      <Footnote>{t(firstRules ? 'rules.history' : 'rules.defaultsHint')}</Footnote>
      {[...payRules].reverse().map((rules) => (
        <RowGroup key={rules.validFrom}>
          <ListRow
            variant="strong"
            title={t('rules.from', { date: formatRulesDate(rules.validFrom) })}
            value={<StatusBadge status={getStatus(rules)} />}
            control={
              <IconButton
                icon="edit"
                color="accent"
                label={t('rules.edit', { date: formatRulesDate(rules.validFrom) })}
                onPress={() => navigation.navigate('PayRulesForm', { validFrom: rules.validFrom })}
              />
            }
          />
          <RuleRows rules={rules} />
        </RowGroup>
      ))}
      <RowGroup>
        <ListRow
          variant="strong"
          title={t('rules.defaults')}
          subtitle={firstRules && t('rules.before', { date: formatRulesDate(firstRules.validFrom) })}
          value={<StatusBadge status={getStatus(DEFAULT_PAY_RULES)} />}
        />
        <RuleRows rules={DEFAULT_PAY_RULES} />
      </RowGroup>
    </Screen>
  );
}

function StatusBadge({ status }: { status: RulesStatus }): ReactElement {
  const { t } = useTranslation('pay');
  return <Badge label={t(`rules.${status}`)} variant={status === 'inForce' ? 'accent' : 'neutral'} />;
}

function RuleRows({ rules }: { rules: PayRules }): ReactElement {
  const { t } = useTranslation(['pay', 'common']);
  return (
    <>
      <ListRow icon="bedtime" title={t('rules.nightWindow')} value={`${rules.nightStart} – ${rules.nightEnd}`} />
      <ListRow icon="more_time" title={t('rules.dailyHours')} value={formatDuration(rules.dailyMinutes)} />
      <ListRow icon="percent" title={t('rules.withholding')} value={formatBasisPoints(rules.withholdingBasisPoints)} />
      {rules.allowances.map((allowance) => (
        <AmountRow
          key={allowance.id}
          icon="payments"
          title={allowance.name}
          subtitle={describeAllowanceTerms(allowance)}
          amount={allowance.rate}
        />
      ))}
      {rules.allowances.length === 0 && (
        <ListRow icon="payments" title={t('rules.allowances')} value={t('common:status.none')} />
      )}
    </>
  );
}

function formatRulesDate(date: IsoDate): string {
  return formatDate(date, 'dayMonthYear');
}
