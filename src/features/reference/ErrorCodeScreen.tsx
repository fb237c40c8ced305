import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createErrorCodesQuery } from '../../api/reference';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { RowContainer } from '../../shared/ui/RowContainer';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';
import { useAccount } from '../../state/context';
import { getErrorEntryId } from './ErrorCodeList';
import { PinButton } from './PinButton';
import { useRecordRecentEntry } from './recent-entries';
import { useReferenceTable } from './table-status';
import { TableFootnote } from './TableStatusViews';

const NUMBERED_STEP = /^(\d{1,2})[.)]\s+(.+)$/;

export function ErrorCodeScreen({ navigation, route }: RootScreenProps<'ErrorCode'>): ReactElement {
  const { t } = useTranslation('reference');
  const { code } = route.params;
  const { items, status } = useReferenceTable(createErrorCodesQuery(useAccount()));
  const errorCode = items?.find((item) => item.code === code);
  useRecordRecentEntry(getErrorEntryId(code));

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <PinButton entryId={getErrorEntryId(code)} name={code} /> });
  }, [navigation, code]);

  if (errorCode === undefined) {
    return (
      <Screen>
        <EmptyState icon="warning" title={t('error.removed', { code })} />
      </Screen>
    );
  }

  const steps = errorCode.procedure.split('\n').filter((line) => line.trim() !== '');
  return (
    <Screen>
      <Card variant="accent">
        <Text variant="display" color="onAccent">
          {code}
        </Text>
        <Text variant="subtitle" weight="semibold" color="onAccent">
          {errorCode.meaning}
        </Text>
      </Card>
      <SectionHeader title={t('error.procedure')} />
      <RowGroup>
        {steps.map((step, index) => (
          <ProcedureStep key={index} line={step.trim()} />
        ))}
      </RowGroup>
      <View>
        <Text variant="caption" color="secondary" align="center">
          {t('error.caution')}
        </Text>
        <TableFootnote status={status} />
      </View>
    </Screen>
  );
}

/** A step keeps the number that the procedure gives it, since other steps can refer to that number. */
function ProcedureStep({ line }: { line: string }): ReactElement {
  const [, stepNumber, text = line] = NUMBERED_STEP.exec(line) ?? [];
  return (
    <RowContainer accessible style={styles.step}>
      {stepNumber && (
        <Text variant="subtitle" color="accent" isTabular>
          {stepNumber}
        </Text>
      )}
      <Text variant="subtitle" weight="medium" style={styles.stepText}>
        {text}
      </Text>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  stepText: { flex: 1 },
});
