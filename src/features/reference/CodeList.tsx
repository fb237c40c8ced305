import { CodeLabel } from './CodeLabel';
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
  const getKindTitle = useCallback((item: Code) => t(`sections.${item.kind}Codes`), [t]);
  return (
    <TableList
      icon="list"
      query={query}
      tableQuery={createCodesQuery(useAccount())}
      toEntry={toEntry}
      getSectionTitle={getKindTitle}
      renderEntry={({ id, item }, sectionTitle) => (
        <ListRow
          leading={<CodeLabel code={item.code} />}
          title={item.label}
          subtitle={getKindTitle(item) === sectionTitle ? undefined : getKindTitle(item)}
          control={<PinButton entryId={id} name={item.code} />}
        />
      )}
    />
  );
}
