import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from './Toast';

/** Starts `write` from an event handler. */
export type RunWrite = (write: () => Promise<unknown>) => void;

/** For writes to the phone's own storage. A failure shows a toast, so it never passes unnoticed. */
export function useRunWrite(): RunWrite {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (write) => {
      write().catch((error: unknown) => {
        console.error(error);
        showToast(t('errors.saveFailed'));
      });
    },
    [showToast, t],
  );
}
