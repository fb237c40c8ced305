import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTagColors } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAccountState } from '../../state/context';

export function TagSuggestions({ onSelect }: { onSelect: (tagName: string) => void }): ReactElement | null {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const tags = useAccountState((state) => state.tags);
  if (tags.length === 0) return null;
  return (
    <>
      <SectionHeader variant="list" title={t('search.yourTags')} />
      <ChipRow>
        {tags.map(({ id, name, color }) => (
          <Chip
            key={id}
            icon="sell-fill"
            label={name}
            colors={getTagColors(colors, color)}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipRow>
    </>
  );
}
