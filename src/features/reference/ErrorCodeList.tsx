import { CodeLabel } from './CodeLabel';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '../../api/generated/types.gen';
import { createErrorCodesQuery } from '../../api/reference';
import { createReferenceEntry, type ReferenceEntry } from '../../domain/reference-search';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccount } from '../../state/context';
import { PinButton } from './PinButton';
import { TableList } from './TableList';

export function getErrorEntryId(code: string): string {
  return `error:${code}`;
}

function toEntry(item: ErrorCode): ReferenceEntry<ErrorCode> {
  return createReferenceEntry(getErrorEntryId(item.code), item, item.code, item.meaning, item.procedure);
}

export function ErrorCodeList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('reference');
  const navigation = useRootNavigation();
  return (
    <TableList
      icon="warning"
      query={query}
      tableQuery={createErrorCodesQuery(useAccount())}
      toEntry={toEntry}
      getSectionTitle={useCallback(() => t('sections.errors'), [t])}
      renderEntry={({ id, item }) => (
        <ListRow
          leading={<CodeLabel code={item.code} />}
          title={item.meaning}
          control={<PinButton entryId={id} name={item.code} />}
          onPress={() => navigation.navigate('ErrorCode', { code: item.code })}
        />
      )}
    />
  );
}
