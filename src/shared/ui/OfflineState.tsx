import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

type OfflineStateProps = { title: string; message: string; onRetry: () => void };

/** For data that needs a first download. With a cached copy, show the data under an OfflineBanner. */
export function OfflineState({ title, message, onRetry }: OfflineStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud_off"
      title={title}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
