import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Icon, type IconName } from '../../shared/ui/Icon';
import type { Offer } from '../../state/swap-offers';

/** The other side of the offer: a colleague, the depot, or someone who has left it. */
export function OfferAvatar({ offer }: { offer: Offer }): ReactElement {
  const isSent = offer.scope === 'sent';
  const colleague = isSent ? offer.recipient : offer.sender;
  if (colleague !== null) return <Avatar initials={colleague.initials} />;
  return <IconAvatar icon={isSent && offer.isDepotWide ? 'group' : 'person'} />;
}

export function IconAvatar({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors.accent.subtle }]}>
      <Icon name={icon} size={20} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
