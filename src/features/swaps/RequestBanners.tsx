import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../services/request-sender';
import { Banner } from '../../shared/ui/Banner';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { dismissFailedRequests } from '../../state/swap-actions';
import type { SwapRequest } from '../../state/swap-offers';

export function ActiveRequestBanner({ request }: { request: SwapRequest }): ReactElement {
  const { t } = useTranslation('swaps');
  const isOnline = useIsOnline();
  if (request.outcome.status === 'sent') return <Banner variant="info" icon="sync" title={t('sent')} />;
  return (
    <Banner
      variant={isOnline ? 'info' : 'warning'}
      icon="schedule"
      title={t(isOnline ? 'sending' : 'pending.title')}
      message={t(`pending.${request.kind}`)}
    />
  );
}

export function FailedRequestBanner({ request }: { request: SwapRequest }): ReactElement {
  const { t } = useTranslation('swaps');
  const account = useAccount();
  const runWrite = useRunWrite();
  return (
    <Banner
      variant="danger"
      icon="error-fill"
      title={t(`failure.${request.kind}`)}
      message={getFailureMessage(request) ?? undefined}
      action={{
        label: t('failure.dismiss'),
        onPress: () => runWrite(() => dismissFailedRequests(account, request.subjectId)),
      }}
    />
  );
}
