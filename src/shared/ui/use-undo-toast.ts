import { useTranslation } from 'react-i18next';

import { useToast } from './Toast';
import { useRunWrite } from './use-run-write';

export type ShowUndoToast = (message: string, undoWrite: () => Promise<unknown>) => void;

export function useUndoToast(): ShowUndoToast {
  const { t } = useTranslation();
  const showToast = useToast();
  const runWrite = useRunWrite();
  return (message, undoWrite) => showToast(message, { label: t('actions.undo'), onPress: () => runWrite(undoWrite) });
}
