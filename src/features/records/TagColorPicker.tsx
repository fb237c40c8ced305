import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAG_COLOR_NAMES, type TagColorName } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

type TagColorPickerProps = { value: string; onChange: (colorName: TagColorName) => void };

export function TagColorPicker({ value, onChange }: TagColorPickerProps): ReactElement {
  const { t } = useTranslation('records');
  const { colors } = useTheme();

  function renderOption(colorName: TagColorName): ReactElement {
    const { background, text } = colors.tag[colorName];
    const isSelected = colorName === value;
    return (
      <Touchable
        key={colorName}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(colorName)}
        style={styles.option}
      >
        <View style={[styles.swatch, { backgroundColor: background, borderColor: isSelected ? text : background }]}>
          <Icon name={isSelected ? 'check' : 'sell-fill'} size={22} fill={text} />
        </View>
        <Text variant="footnote" color={isSelected ? 'primary' : 'secondary'} maxFontSizeMultiplier={1.2}>
          {t(`tags.colors.${colorName}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <Text variant="caption" color="secondary">
        {t('tags.color')}
      </Text>
      <View role="radiogroup" aria-label={t('tags.color')} style={styles.options}>
        {TAG_COLOR_NAMES.map(renderOption)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '25%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  swatch: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
