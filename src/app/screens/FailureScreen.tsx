import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../shared/ui/ErrorState';
import { Screen } from '../../shared/ui/Screen';

export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="plain" hasTopInset>
      <ErrorState message={t('errors.crash')} onRetry={onRetry} />
    </Screen>
  );
}
