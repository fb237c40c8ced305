import { OfflineState } from '../../shared/ui/OfflineState';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../api/errors';
import { getErrorMessage } from '../../services/error-message';
import { ErrorState } from '../../shared/ui/ErrorState';
import { SkeletonList } from '../../shared/ui/Skeleton';

type MissingDataStateProps = { query: UseQueryResult; onRetry: () => Promise<unknown> };

/** The loading, offline or error state of a query that has nothing to show. */
export function MissingDataState({ query, onRetry }: MissingDataStateProps): ReactElement {
  const { t } = useTranslation('schedule');
  if (!query.isError || query.isFetching) return <SkeletonList />;
  if (query.error instanceof NetworkError) {
    return (
      <OfflineState
        title={t('setup.offlineTitle')}
        message={t('setup.offlineMessage')}
        onRetry={() => void onRetry()}
      />
    );
  }
  return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void onRetry()} />;
}
