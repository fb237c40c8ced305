import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { title?: string; message?: string; onRetry?: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="danger"
      icon="error"
      title={title ?? t('errors.title')}
      message={message ?? t('errors.loadFailed')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
