import { joinDetails } from '../../shared/i18n/join-details';
import type { ReactElement } from 'react';

import { findEffectiveOrFirst } from '../../domain/planned-days';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Avatar } from '../../shared/ui/Avatar';
import { ListRow } from '../../shared/ui/ListRow';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';

export function AccountRow(): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const user = useAccountState((state) => state.user);
  const assignment = useAccountState((state) => findEffectiveOrFirst(state.assignments, today));
  return (
    <ListRow
      variant="strong"
      leading={<Avatar initials={user.initials} size={44} />}
      title={user.name}
      subtitle={joinDetails([user.depot.name, assignment?.scheduleName])}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
