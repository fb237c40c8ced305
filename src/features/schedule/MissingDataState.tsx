import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLoadFailure } from '../../services/error-message';
import { LoadFailureState } from '../../shared/ui/LoadFailureState';
import { SkeletonList } from '../../shared/ui/Skeleton';

type MissingDataStateProps = { query: UseQueryResult; onRetry: () => Promise<unknown> };

/** The loading, offline or error state of a query that has nothing to show. */
export function MissingDataState({ query, onRetry }: MissingDataStateProps): ReactElement {
  const { t } = useTranslation('schedule');
  if (!query.isError || query.isFetching) return <SkeletonList />;
  return (
    <LoadFailureState
      failure={describeLoadFailure(query.error)}
      offlineTitle={t('setup.offlineTitle')}
      offlineMessage={t('setup.offlineMessage')}
      onRetry={() => void onRetry()}
    />
  );
}
