import type { ReactElement } from 'react';

import { Avatar } from '../../shared/ui/Avatar';
import { IconCircle } from '../../shared/ui/IconCircle';
import type { Offer } from '../../state/swap-offers';

/** The other side of the offer: a colleague, the depot, or someone who has left it. */
export function OfferAvatar({ offer }: { offer: Offer }): ReactElement {
  const isSent = offer.scope === 'sent';
  const colleague = isSent ? offer.recipient : offer.sender;
  if (colleague !== null) return <Avatar initials={colleague.initials} />;
  return <IconCircle icon={isSent && offer.isDepotWide ? 'group' : 'person'} />;
}
