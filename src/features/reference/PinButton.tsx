import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../shared/ui/IconButton';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';

export function PinButton({ entryId, name }: { entryId: string; name: string }): ReactElement {
  const { t } = useTranslation('reference');
  const account = useAccount();
  const runWrite = useRunWrite();
  const pinnedIds = useAccountState((state) => state.settings.pinnedReferenceIds);
  const isPinned = pinnedIds.includes(entryId);
  const nextIds = isPinned ? pinnedIds.filter((id) => id !== entryId) : [...pinnedIds, entryId];

  return (
    <IconButton
      icon={isPinned ? 'keep-fill' : 'keep'}
      color={isPinned ? 'accent' : 'secondary'}
      size={20}
      label={t(isPinned ? 'unpin' : 'pin', { name })}
      onPress={() => runWrite(() => updateSettings(account, { pinnedReferenceIds: nextIds }))}
    />
  );
}
