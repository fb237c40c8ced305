import { useTranslation } from 'react-i18next';

import { sendQueuedRequests } from '../../services/request-sender';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';
import { listRequests } from '../../state/request-queue';

/** Sends the queue, then shows `sentMessage` or says that the request waits. A refusal is shown on its offer. */
export function useReportDelivery(): (offerId: string, sentMessage: string) => Promise<void> {
  const { t } = useTranslation('swaps');
  const account = useAccount();
  const showToast = useToast();

  return async (offerId, sentMessage) => {
    try {
      await sendQueuedRequests(account);
    } catch {
      showToast(t('queued'));
      return;
    }
    if (!listRequests(account, 'failed').some(({ subjectId }) => subjectId === offerId)) showToast(sentMessage);
  };
}
