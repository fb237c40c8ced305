import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Colleague } from '../../api/generated/types.gen';
import { matchesSearchTerms, normalizeSearchText, toSearchTerms } from '../../domain/text-search';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { IconCircle } from '../../shared/ui/IconCircle';
import { type Option, OptionSheet } from '../../shared/ui/OptionSheet';
import { SearchField } from '../../shared/ui/SearchField';
import { SelectField } from '../../shared/ui/SelectField';
import { useAccount } from '../../state/context';
import { getColleaguesQuery } from '../../state/swap-offers';

const DEPOT_OPTION_VALUE = 'depot';

/** A null recipient is the whole depot. */
type RecipientFieldProps = { value: Colleague | null; onChange: (recipient: Colleague | null) => void };

export function RecipientField({ value, onChange }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation('swaps');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <SelectField
        label={t('form.recipient')}
        value={value?.initials ?? t('colleague.depot')}

        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecipientSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function RecipientSheet({ value, onChange, onClose }: RecipientFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('swaps');
  const { data, isError } = useQuery({ ...getColleaguesQuery(useAccount()), refetchOnMount: 'always' });
  const [query, setQuery] = useState('');
  const colleagues = data?.colleagues ?? [];
  // Initials are often typed with full stops, as in "M.R.".
  const terms = toSearchTerms(query.replaceAll('.', ''));

  const depotOption: Option<string> = {
    value: DEPOT_OPTION_VALUE,
    label: t('colleague.depot'),
    subtitle: t('form.depotHint'),
    leading: <IconCircle icon="group" />,
  };
  const colleagueOptions = colleagues
    .filter(({ initials }) => matchesSearchTerms(normalizeSearchText(initials), terms))
    .map(({ id, initials }) => ({ value: id, label: initials, leading: <IconCircle icon="person" /> }));

  return (
    <OptionSheet
      isVisible
      title={t('form.recipient')}
      options={terms.length === 0 ? [depotOption, ...colleagueOptions] : colleagueOptions}
      value={value?.id ?? DEPOT_OPTION_VALUE}
      emptyMessage={t('form.noColleagueMatches')}
      header={
        <View style={styles.header}>
          {data === undefined && isError ? (
            <Banner icon="cloud_off" message={t('form.colleaguesUnavailable')} />
          ) : (
            <SearchField label={t('form.searchColleagues')} value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      onSelect={(selectedId) => onChange(colleagues.find(({ id }) => id === selectedId) ?? null)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
