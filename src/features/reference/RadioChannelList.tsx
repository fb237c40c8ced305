import { joinDetails } from '../../shared/i18n/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RadioChannel } from '../../api/generated/types.gen';
import { createRadioChannelsQuery } from '../../api/reference';
import { createReferenceEntry, type ReferenceEntry } from '../../domain/reference-search';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccount } from '../../state/context';
import { PinButton } from './PinButton';
import { TableList } from './TableList';

function toEntry(item: RadioChannel): ReferenceEntry<RadioChannel> {
  const { channel, line, station, section } = item;
  return createReferenceEntry(`radio:${line}:${station}:${section}:${channel}`, item, channel, line, station, section);
}

function getLine(item: RadioChannel): string {
  return item.line;
}

export function RadioChannelList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('reference');

  function renderEntry({ id, item }: ReferenceEntry<RadioChannel>, sectionTitle: string): ReactElement {
    const [title = '', ...details] = [item.station, item.section, item.line].filter((text) => text !== '');
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(details.filter((text) => text !== sectionTitle))}
        value={<Badge label={t('radio.shortChannel', { channel: item.channel })} />}
        control={<PinButton entryId={id} name={title} />}
      />
    );
  }

  return (
    <TableList
      icon="cell_tower"
      query={query}
      tableQuery={createRadioChannelsQuery(useAccount())}
      toEntry={toEntry}
      getSectionTitle={getLine}
      renderEntry={renderEntry}
    />
  );
}
