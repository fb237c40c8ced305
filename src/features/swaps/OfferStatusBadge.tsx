import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeVariant } from '../../shared/ui/Badge';
import type { Offer } from '../../state/swap-offers';

type DisplayStatus = Offer['status'] | 'pending' | 'failed';

const BADGE_VARIANTS: Record<DisplayStatus, BadgeVariant> = {
  open: 'accent',
  accepted: 'accent',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
  pending: 'warning',
  failed: 'danger',
};

export function OfferStatusBadge({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('swaps');
  const status = getDisplayStatus(offer);
  return <Badge label={t(`status.${status}`)} variant={BADGE_VARIANTS[status]} />;
}

function getDisplayStatus({ status, activeRequest, failedRequest }: Offer): DisplayStatus {
  if (failedRequest?.kind === 'offer-swap') return 'failed';
  return activeRequest === null ? status : 'pending';
}
