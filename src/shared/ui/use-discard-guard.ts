import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/** Runs `navigate`, or goes back, without asking. */
export type LeaveScreen = (navigate?: () => void) => void;

/** Asks before the screen is removed while `isDirty`. Call the result after a save or a deletion. */
export function useDiscardGuard(isDirty: boolean): LeaveScreen {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({ data }) => {
    void Promise.resolve(isLeavingRef.current || confirmDiscard()).then((isAllowed) => {
      if (isAllowed) navigation.dispatch(data.action);
    });
  });

  return useCallback<LeaveScreen>(
    (navigate) => {
      isLeavingRef.current = true;
      if (navigate) navigate();
      else navigation.goBack();
    },
    [navigation],
  );
}
