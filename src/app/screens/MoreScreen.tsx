import type { ReactElement } from 'react';

import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <RowGroup>{null}</RowGroup>
    </Screen>
  );
}
