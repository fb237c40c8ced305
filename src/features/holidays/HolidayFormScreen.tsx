import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DateRange, getMonth, type IsoDate } from '../../domain/dates';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { DateField } from '../../shared/ui/DateTimeField';
import { Screen } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { Text } from '../../shared/ui/Text';
import { useToday } from '../../state/clock-hooks';
import { useAccount } from '../../state/context';
import { type HolidayFormValues, moveRangeEnd, selectDate } from './holiday-form';
import { LeaveCostSummary } from './LeaveCostSummary';
import { RangeCalendar } from './RangeCalendar';
import { useHolidayForm } from './use-holiday-form';

const STATUSES = ['planned', 'confirmed'] as const;

export function HolidayFormScreen({ route: { params } }: RootScreenProps<'HolidayForm'>): ReactElement {
  const { t } = useTranslation('holidays');
  const { store } = useAccount();
  const today = useToday();
  // Read once: a change from another phone during the edit must make the save conflict, not be overwritten.
  const [holiday] = useState(() => store.getState().holidays.find(({ id }) => id === params.holidayId) ?? null);
  const [month, setMonth] = useState(params.month ?? getMonth(holiday?.startDate ?? params.startDate ?? today));
  const { form, otherInputs, rangeError, deleteWithUndo } = useHolidayForm(holiday, params);
  const { range, isPickingEnd, status, sharedWithDepot } = form.values;

  function updateValues(changes: Partial<HolidayFormValues>): void {
    void form.setValues({ ...form.values, ...changes });
  }

  function changeRangeEnd(currentRange: DateRange, end: keyof DateRange, date: IsoDate): void {
    updateValues(moveRangeEnd(currentRange, end, date));
    setMonth(getMonth(date));
  }

  const footer =
    rangeError !== null ? (
      <Banner variant="danger" icon="error-fill" message={rangeError} />
    ) : (
      range && <LeaveCostSummary inputs={otherInputs} range={range} />
    );

  return (
    <Screen background="plain" footer={footer}>
      <View>
        <RangeCalendar
          month={month}
          onChangeMonth={setMonth}
          inputs={otherInputs}
          selection={range}
          onSelectDate={(date) => updateValues(selectDate(form.values, date))}
        />
        <Text aria-live="polite" variant="caption" color="secondary" align="center">
          {t(range === null ? 'form.pickFirstDay' : isPickingEnd ? 'form.pickLastDay' : 'form.workingDayHint')}
        </Text>
      </View>
      {range && <RangeFields range={range} onChange={(end, date) => changeRangeEnd(range, end, date)} />}
      <View style={styles.status}>
        <SegmentedControl
          label={t('form.status')}
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={(value) => updateValues({ status: value })}
        />
        <Text variant="caption" color="secondary">
          {t(`form.statusHint.${status}`)}
        </Text>
      </View>
      <SwitchRow
        variant="field"
        title={t('form.share')}
        subtitle={t('form.shareHint')}
        value={sharedWithDepot}
        onChange={(value) => updateValues({ sharedWithDepot: value })}
      />
      {holiday && (
        <Button variant="danger" icon="delete" label={t('form.delete')} onPress={() => deleteWithUndo(holiday)} />
      )}
    </Screen>
  );
}

type RangeFieldsProps = { range: DateRange; onChange: (end: keyof DateRange, date: IsoDate) => void };

function RangeFields({ range, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation('holidays');
  return (
    <View style={styles.fields}>
      {(['startDate', 'endDate'] as const).map((end) => (
        <DateField
          key={end}
          label={t(end === 'startDate' ? 'form.firstDay' : 'form.lastDay')}
          value={range[end]}
          onChange={(date) => onChange(end, date)}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  field: { flexGrow: 1, flexBasis: 160 },
  status: { gap: spacing.sm },
});
