import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { ListRow } from '../../shared/ui/ListRow';
import { Stepper } from '../../shared/ui/Stepper';
import { Text } from '../../shared/ui/Text';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';
import { TextSizePreview } from './TextSizePreview';

const PERCENTAGE_RANGE = { min: 80, max: 160, step: 10 };

export function TextSizeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const textScale = useAccountState((state) => state.settings.textScale);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="format_size"
        title={t('textSize.title')}
        value={formatPercent(textScale)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TextSizeSheet initialScale={textScale} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function TextSizeSheet({ initialScale, onClose }: { initialScale: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount();
  const runWrite = useRunWrite();
  const [percentage, setPercentage] = useState(Math.round(initialScale * 100));
  const textScale = percentage / 100;

  function saveTextScale(): void {
    onClose();
    runWrite(() => updateSettings(account, { textScale }));
  }

  return (
    <BottomSheet
      isVisible
      title={t('textSize.label')}
      action={{ label: t('common:actions.done'), onPress: saveTextScale }}
      onClose={onClose}
    >
      <TextSizePreview textScale={textScale} />
      <View style={styles.control}>
        <Stepper
          label={t('textSize.label')}
          value={percentage}
          {...PERCENTAGE_RANGE}
          formatValue={(value) => formatPercent(value / 100)}
          onChange={setPercentage}
        />
        <Text variant="caption" color="secondary" align="center">
          {t('textSize.hint')}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
