import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

type ErrorStateProps = { title?: string; message?: string; icon?: IconName; onRetry?: () => void };

export function ErrorState({ title, message, icon = 'error', onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="danger"
      icon={icon}
      title={title ?? t('errors.title')}
      message={message ?? t('errors.loadFailed')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
