import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createAuthSessionsQuery, revokeAuthSession } from '../../api/accounts';
import type { AuthSessionResponse } from '../../api/generated/types.gen';
import { getErrorMessage } from '../../services/error-message';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { useToast } from '../../shared/ui/Toast';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';

export function AuthSessionList({ query }: { query: UseQueryResult<AuthSessionResponse[]> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const timeZone = useAccountState(selectTimeZone);
  if (query.isPending) return <SkeletonList rowCount={1} />;

  const retryAction = { label: t('actions.retry'), onPress: () => void query.refetch() };
  return (
    <>
      {!isOnline && <OfflineBanner updatedAt={query.dataUpdatedAt} timeZone={timeZone} />}
      {isOnline && query.isError && <Banner message={t('errors.loadFailed')} action={retryAction} />}
      {query.data && (
        <RowGroup>
          {query.data.map((authSession) => (
            <AuthSessionRow key={authSession.id} authSession={authSession} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function AuthSessionRow({ authSession }: { authSession: AuthSessionResponse }): ReactElement {
  const { t } = useTranslation('account');
  const { api, queryClient } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const timeZone = useAccountState(selectTimeZone);
  const time = formatTimestamp(Date.parse(authSession.renewedAt), useNow(), timeZone);
  const name = authSession.deviceName ?? t('phones.unnamed');

  const revocation = useMutation({
    mutationFn: () => revokeAuthSession(api, authSession.id),
    onSuccess: () => showToast(t('phones.revoked', { name })),
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: () => queryClient.invalidateQueries(createAuthSessionsQuery(api)),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('phones.revokeTitle', { name }),
      message: t('phones.revokeMessage'),
      confirmLabel: t('phones.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  if (authSession.isCurrent) return <ListRow icon="mobile" title={name} subtitle={t('phones.current')} />;
  return (
    <ListRow
      icon="mobile"
      title={name}
      subtitle={t('phones.lastUsed', { time })}
      control={
        <Button
          variant="text"
          size="small"
          label={t('phones.revoke')}
          aria-label={t('phones.revokeLabel', { name })}
          isLoading={revocation.isPending}
          onPress={() => void confirmRevocation()}
        />
      }
    />
  );
}
