import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Holiday } from '../../domain/holiday';
import { calculateLeaveCost } from '../../domain/leave';
import { formatDateRange } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { spacing } from '../../shared/theme/tokens';
import { Badge } from '../../shared/ui/Badge';
import { Icon } from '../../shared/ui/Icon';
import { RowChevron } from '../../shared/ui/RowChevron';
import { RowContainer } from '../../shared/ui/RowContainer';
import { Text } from '../../shared/ui/Text';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { formatLeaveCost, formatVisibility } from './holiday-texts';
import { useHolidayRequests } from './use-holiday-requests';

export function HolidayRow({ holiday }: { holiday: Holiday }): ReactElement {
  const { t } = useTranslation('holidays');
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const inputs = useCalendarInputs();
  const cost = useMemo(() => calculateLeaveCost(inputs, holiday), [inputs, holiday]);

  return (
    <RowContainer onPress={() => navigation.navigate('HolidayForm', { holidayId: holiday.id })}>
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text weight="semibold">{formatDateRange(holiday)}</Text>
          <Badge
            label={t(`status.${holiday.status}`)}
            variant="neutral"
            colors={holiday.status === 'confirmed' ? colors.rotation.holiday : undefined}
          />
        </View>
        <Text variant="caption" color="secondary">
          {formatLeaveCost(cost)} · {formatVisibility(holiday)}
        </Text>
        <RequestStatus holidayId={holiday.id} />
      </View>
      <RowChevron />
    </RowContainer>
  );
}

function RequestStatus({ holidayId }: { holidayId: string }): ReactElement | null {
  const { t } = useTranslation('holidays');
  const status = useHolidayRequests().get(holidayId)?.outcome.status;
  if (status === undefined || status === 'sent') return null;
  const color = status === 'failed' ? 'danger' : 'warning';
  return (
    <View style={styles.status}>
      <Icon name={status === 'failed' ? 'sync_problem' : 'cloud_upload'} size={16} color={color} />
      <Text variant="caption" weight="medium" color={color} style={styles.content}>
        {t(`sync.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
});
