import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { Screen } from '../../shared/ui/Screen';
import { SearchField } from '../../shared/ui/SearchField';
import { CodeList } from './CodeList';
import { ContactList } from './ContactList';
import { ErrorCodeList } from './ErrorCodeList';
import { RadioChannelList } from './RadioChannelList';
import { TrainList } from './TrainList';

/** The lists are memoised, so that a keystroke renders the field first and the results with the deferred query. */
const TABLES = [
  { name: 'trains', List: memo(TrainList) },
  { name: 'errors', List: memo(ErrorCodeList) },
  { name: 'radio', List: memo(RadioChannelList) },
  { name: 'contacts', List: memo(ContactList) },
  { name: 'codes', List: memo(CodeList) },
] as const;

export function ReferenceScreen(): ReactElement {
  const { t } = useTranslation('reference');
  const [selectedTable, setSelectedTable] = useState<(typeof TABLES)[number]>(TABLES[0]);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  return (
    <Screen variant="fixed">
      <View style={styles.controls}>
        <SearchField label={t(`search.${selectedTable.name}`)} value={text} onChangeText={setText} />
        <ChipRow variant="scroll">
          {TABLES.map((table) => (
            <Chip
              key={table.name}
              label={t(`tables.${table.name}`)}
              isSelected={table === selectedTable}
              onPress={() => setSelectedTable(table)}
            />
          ))}
        </ChipRow>
      </View>
      <selectedTable.List query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
