import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Code } from '../../api/generated/types.gen';
import { createCodesQuery } from '../../api/reference';
import { matchesSearchTerms, normalizeSearchText, toSearchTerms } from '../../domain/text-search';
import { describeLoadFailure } from '../../services/error-message';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { Badge } from '../../shared/ui/Badge';
import type { SheetProps } from '../../shared/ui/BottomSheet';
import { EmptyState } from '../../shared/ui/EmptyState';
import { LoadFailureState } from '../../shared/ui/LoadFailureState';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { OptionSheet } from '../../shared/ui/OptionSheet';
import { SearchField } from '../../shared/ui/SearchField';
import { SelectField } from '../../shared/ui/SelectField';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { useAccount, useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';
import { RecentCodeChips } from './RecentCodeChips';

const MIN_SEARCHABLE_CODE_COUNT = 9;

export type AbsenceCode = Pick<Code, 'code' | 'label'>;

type AbsenceCodeFieldProps = { value: AbsenceCode | null; error: string | null; onChange: (code: AbsenceCode) => void };

export function AbsenceCodeField({ value, error, onChange }: AbsenceCodeFieldProps): ReactElement {
  const { t } = useTranslation('absences');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('code')}
        value={value && `${value.code} · ${value.label}`}
        error={error}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {value === null && <RecentCodeChips onSelect={onChange} />}
      {isOpen && (
        <CodeSheet
          isVisible
          title={t('code')}
          onClose={() => setIsOpen(false)}
          value={value?.code ?? null}
          onChange={onChange}
        />
      )}
    </>
  );
}

type CodeSheetProps = SheetProps & { value: string | null; onChange: (code: AbsenceCode) => void };

function CodeSheet({ value, onChange, ...sheetProps }: CodeSheetProps): ReactElement {
  const { t } = useTranslation(['absences', 'common']);
  const { colors } = useTheme();
  const timeZone = useAccountState(selectTimeZone);
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(createCodesQuery(useAccount()));
  const [query, setQuery] = useState('');
  const codes = data?.body.items.filter(({ kind }) => kind === 'absence') ?? [];

  function renderStatus(): ReactElement {
    if (isFetching) return <SkeletonList rowCount={3} />;
    if (error) {
      const title = t('codes.notCached');
      return (
        <LoadFailureState
          failure={describeLoadFailure(error)}
          errorTitle={title}
          offlineTitle={title}
          onRetry={() => void refetch()}
        />
      );
    }
    const action = { label: t('codes.checkAgain'), onPress: () => void refetch() };
    return (
      <EmptyState icon="event_busy" title={t('codes.emptyTitle')} message={t('codes.emptyMessage')} action={action} />
    );
  }

  function selectCode(selectedCode: string): void {
    const selected = codes.find(({ code }) => code === selectedCode);
    if (selected) onChange({ code: selected.code, label: selected.label });
  }

  const terms = toSearchTerms(query);
  const options = codes
    .filter(({ code, label }) => matchesSearchTerms(normalizeSearchText(`${code} ${label}`), terms))
    .map(({ code, label }) => ({
      value: code,
      label,
      leading: <Badge label={code} colors={colors.rotation.absence} style={styles.badge} />,
    }));
  // One sheet serves every state, because iOS cannot present a modal while another is being dismissed.
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      value={value}
      onSelect={selectCode}
      emptyMessage={t('codes.noMatch')}
      emptyContent={codes.length === 0 ? <View style={styles.status}>{renderStatus()}</View> : undefined}
      header={
        <>
          {!isOnline && codes.length > 0 && (
            <OfflineBanner updatedAt={dataUpdatedAt} timeZone={timeZone} style={styles.headerItem} />
          )}
          {codes.length >= MIN_SEARCHABLE_CODE_COUNT && (
            <SearchField label={t('codes.search')} value={query} onChangeText={setQuery} style={styles.headerItem} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 76, maxWidth: '45%', borderRadius: radius.cell },
  status: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  headerItem: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
