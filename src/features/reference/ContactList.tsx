import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '../../api/generated/types.gen';
import { createContactsQuery } from '../../api/reference';
import { createReferenceEntry, type ReferenceEntry } from '../../domain/reference-search';
import { reportError } from '../../services/report-error';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';
import { PinButton } from './PinButton';
import { recordRecentEntry } from './recent-entries';
import { TableList } from './TableList';

/** "+44 (0)20 7946-0100" gives "+442079460100". The bracketed trunk prefix is not dialled after a country code. */
function toDialString(phone: string): string {
  return (phone.startsWith('+') ? phone.replace('(0)', '') : phone).replace(/[^\d+*#]/g, '');
}

function toEntry(item: Contact): ReferenceEntry<Contact> {
  const { name, role, phone } = item;
  return createReferenceEntry(`contact:${name}:${phone}`, item, name, role, phone, toDialString(phone));
}

export function ContactList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('reference');
  const account = useAccount();
  const showToast = useToast();

  function callContact({ id, item }: ReferenceEntry<Contact>): void {
    const url = `tel:${toDialString(item.phone).replaceAll('#', '%23')}`;
    account.platform.links.openUrl(url).catch(() => showToast(t('contact.cannotCall', { phone: item.phone })));
    recordRecentEntry(account, id).catch(reportError);
  }

  return (
    <TableList
      icon="contacts"
      query={query}
      tableQuery={createContactsQuery(account)}
      toEntry={toEntry}
      getSectionTitle={useCallback(() => t('sections.contacts'), [t])}
      renderEntry={(entry) => (
        <ListRow
          icon="call"
          title={entry.item.name}
          subtitle={[entry.item.role, entry.item.phone].filter((text) => text !== '').join('\n')}
          aria-label={t('contact.call', entry.item)}
          control={<PinButton entryId={entry.id} name={entry.item.name} />}
          onPress={() => callContact(entry)}
        />
      )}
    />
  );
}
