import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonth, type IsoMonth } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { IconButton } from '../../shared/ui/IconButton';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';
import type { CalendarSource } from './calendar-day';
import { MonthPickerSheet } from './MonthPickerSheet';
import { MonthTitle } from './MonthTitle';

type CalendarHeaderProps = { month: IsoMonth; source: CalendarSource; onJump: (month: IsoMonth) => void };

export function CalendarHeader({ month, source, onJump }: CalendarHeaderProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentMonth = getMonth(source.today);
  return (
    <View style={styles.header}>
      <MonthTitle month={month} source={source} onPress={() => setIsPickerOpen(true)} onChangeMonth={onJump} />
      <HeaderButtons currentMonth={currentMonth} onJump={onJump} />
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          currentMonth={currentMonth}
          onSelect={onJump}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

type HeaderButtonsProps = { currentMonth: IsoMonth; onJump: (month: IsoMonth) => void };

const HeaderButtons = memo(function HeaderButtons({ currentMonth, onJump }: HeaderButtonsProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useRootNavigation();
  const account = useAccount();
  const isAgenda = useAccountState((state) => state.settings.calendarView === 'agenda');
  const runWrite = useRunWrite();
  return (
    <>
      <IconButton icon="search" label={t('common:actions.search')} onPress={() => navigation.navigate('Search')} />
      <IconButton icon="today" label={t('goToToday')} onPress={() => onJump(currentMonth)} />
      <IconButton
        icon={isAgenda ? 'calendar_view_month' : 'view_agenda'}
        label={t(isAgenda ? 'showMonth' : 'showAgenda')}
        onPress={() => runWrite(() => updateSettings(account, { calendarView: isAgenda ? 'month' : 'agenda' }))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
