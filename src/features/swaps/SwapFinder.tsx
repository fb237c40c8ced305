import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Colleague } from '../../api/generated/types.gen';
import { createSharingQuery } from '../../api/sharing';
import { SHARED_DAY_COUNT, type SwapCandidate } from '../../domain/swap-candidates';
import { describeShortestRest, describeWarning } from '../../services/swaps/swap-texts';
import { useRootNavigation } from '../../shared/navigation/routes';
import { getDayTitle } from '../../shared/rotation/day-texts';
import { toDisplayDay } from '../../shared/rotation/display-day';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { spacing } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { RowContainer } from '../../shared/ui/RowContainer';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { Text } from '../../shared/ui/Text';
import { useAccount } from '../../state/context';
import type { CandidateSearch } from './use-swap-candidates';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

type SwapFinderProps = {
  search: CandidateSearch;
  selectedId: string | null;
  onSelect: (colleague: Colleague) => void;
};

export function SwapFinder(props: SwapFinderProps): ReactElement {
  const { t } = useTranslation('swaps');
  const navigation = useRootNavigation();
  const { data: sharing } = useQuery({ ...createSharingQuery(useAccount().api), enabled: false });
  return (
    <View style={styles.finder}>
      <SectionHeader title={t('finder.title')} />
      <SearchResult {...props} />
      {!sharing?.isSwapFinderEnabled && (
        <RowGroup>
          <ListRow
            icon="person_search"
            title={t('finder.sharing')}
            subtitle={t('finder.sharingHint')}
            onPress={() => navigation.navigate('Sharing')}
          />
        </RowGroup>
      )}
    </View>
  );
}

function SearchResult({ search: { status, candidates, retry }, selectedId, onSelect }: SwapFinderProps): ReactElement {
  const { t } = useTranslation(['swaps', 'common']);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (status === 'loading') return <SkeletonList rowCount={2} />;
  if (status === 'failed') {
    const action = { label: t('common:actions.retry'), onPress: retry };
    return <Banner icon="cloud_off" message={t('finder.unavailable')} action={action} />;
  }
  if (candidates.length === 0) {
    const message = status === 'done' ? t('finder.empty') : t('finder.outOfRange', { dayCount: SHARED_DAY_COUNT });
    return <Banner variant="info" message={message} />;
  }

  const nextRowCount = Math.min(candidates.length - rowCount, ROW_COUNT_STEP);
  return (
    <View>
      <View role="radiogroup" aria-label={t('finder.title')}>
        <RowGroup>
          {candidates.slice(0, rowCount).map((candidate) => (
            <CandidateRow
              key={candidate.colleague.id}
              candidate={candidate}
              isSelected={candidate.colleague.id === selectedId}
              onPress={() => onSelect(candidate.colleague)}
            />
          ))}
        </RowGroup>
      </View>
      {nextRowCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('finder.showMore', { count: nextRowCount })}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </View>
  );
}

type CandidateRowProps = { candidate: SwapCandidate; isSelected: boolean; onPress: () => void };

function CandidateRow({ candidate, isSelected, onPress }: CandidateRowProps): ReactElement {
  const { t } = useTranslation('swaps');
  const day = toDisplayDay(candidate.rotation);
  const warnings = [
    describeWarning(candidate.senderCheck),
    describeShortestRest(candidate.recipientConflicts, 'colleague'),
  ].filter((warning) => warning !== null);

  return (
    <RowContainer role="radio" aria-checked={isSelected} onPress={onPress}>
      <Avatar initials={candidate.colleague.initials} variant={isSelected ? 'solid' : 'accent'} />
      <View style={styles.details}>
        <View style={styles.service}>
          <RotationBadge day={day} />
          <Text isTabular>{getDayTitle(day)}</Text>
        </View>
        <Text variant="caption" color={warnings.length > 0 ? 'danger' : 'secondary'}>
          {warnings.length > 0 ? warnings.join('\n') : t('finder.bothRested')}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'radio_button_checked' : 'radio_button_unchecked'}
        size={22}
        color={isSelected ? 'accent' : 'secondary'}
      />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  finder: { gap: spacing.md },
  details: { flex: 1, gap: 2 },
  service: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
