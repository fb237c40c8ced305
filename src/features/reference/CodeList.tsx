import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Code } from '../../api/generated/types.gen';
import { createCodesQuery } from '../../api/reference';
import { createReferenceEntry, type ReferenceEntry } from '../../domain/reference-search';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccount } from '../../state/context';
import { PinButton } from './PinButton';
import { TableList } from './TableList';

function toEntry(item: Code): ReferenceEntry<Code> {
  return createReferenceEntry(`${item.kind}:${item.code}`, item, item.code, item.label);
}

export function CodeList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('reference');
  return (
    <TableList
      icon="list"
      query={query}
      tableQuery={createCodesQuery(useAccount())}
      toEntry={toEntry}
      getSectionTitle={useCallback((item: Code) => t(`sections.${item.kind}Codes`), [t])}
      renderEntry={({ id, item }) => (
        <ListRow
          icon={item.kind === 'absence' ? 'event_busy' : 'event_repeat'}
          variant="strong"
          title={item.code}
          subtitle={item.label}
          control={<PinButton entryId={id} name={item.code} />}
        />
      )}
    />
  );
}
