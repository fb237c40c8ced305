import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { getTagColors } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { spacing } from '../../shared/theme/tokens';
import { Badge } from '../../shared/ui/Badge';
import { Icon } from '../../shared/ui/Icon';
import { RowChevron } from '../../shared/ui/RowChevron';
import { RowContainer } from '../../shared/ui/RowContainer';
import { DayTagsSheet } from './DayTagsSheet';
import { useTagsOfDay } from './tag-hooks';

export function DayTagsRow({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const tags = useTagsOfDay(date);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('tags.row', { names: tags.map(({ name }) => name).join(', ') });
  return (
    <>
      {tags.length > 0 && (
        <RowContainer aria-label={label} onPress={() => setIsOpen(true)}>
          <Icon name="sell" size={22} color="accent" />
          <View style={styles.badges}>
            {tags.map(({ id, name, color }) => (
              <Badge key={id} label={name} colors={getTagColors(colors, color)} />
            ))}
          </View>
          <RowChevron />
        </RowContainer>
      )}
      {isOpen && <DayTagsSheet date={date} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});
