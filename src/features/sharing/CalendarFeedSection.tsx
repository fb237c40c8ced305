import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SharingStatus } from '../../api/generated/types.gen';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { RowContainer } from '../../shared/ui/RowContainer';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { createCalendarFeed, createStoredFeedQuery, getFeedUrl, revokeCalendarFeed } from '../../state/sharing-actions';
import { TextRow } from './TextRow';
import { useSharingChange } from './use-sharing-change';

type StatusProps = { status: SharingStatus };

export function CalendarFeedSection({ status }: StatusProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { calendarFeedCreatedAt } = status;
  return (
    <>
      <SectionHeader title={t('feed.title')} />
      <RowGroup>
        <TextRow text={t('feed.consent')} />
        {calendarFeedCreatedAt === null ? (
          <CreateFeedRow status={status} />
        ) : (
          <>
            <FeedAddressRows status={status} createdAt={calendarFeedCreatedAt} />
            <FeedActionRows status={status} />
          </>
        )}
      </RowGroup>
    </>
  );
}

function CreateFeedRow({ status }: StatusProps): ReactElement {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const { submitChange, isPending } = useSharingChange();
  return (
    <ListRow
      icon="link"
      variant="accent"
      title={t('feed.create')}
      isDisabled={isPending}
      onPress={() =>
        submitChange({ apply: () => createCalendarFeed(account, status), successMessage: t('feed.created') })
      }
    />
  );
}

function FeedAddressRows({ status, createdAt }: StatusProps & { createdAt: string }): ReactElement {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const showToast = useToast();
  const time = formatTimestamp(Date.parse(createdAt), useNow(), useAccountState(selectTimeZone));
  const { data: storedFeed = null, isPending } = useQuery(createStoredFeedQuery(account));
  const url = getFeedUrl(account, status, storedFeed);

  function shareUrl(text: string): void {
    account.platform.documents.shareText(text).catch(() => showToast(t('feed.shareFailed')));
  }

  return (
    <>
      <ListRow icon="link" title={t('feed.address')} subtitle={t('feed.createdAt', { time })} />
      {url === null ? (
        !isPending && <TextRow text={t('feed.otherPhone')} />
      ) : (
        <RowContainer style={styles.address}>
          <Text selectable variant="caption" weight="medium">
            {url}
          </Text>
          <Button icon="ios_share" label={t('feed.share')} onPress={() => shareUrl(url)} />
          <Text variant="caption" color="secondary">
            {t('feed.instructions')}
          </Text>
        </RowContainer>
      )}
    </>
  );
}

function FeedActionRows({ status }: StatusProps): ReactElement {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const confirm = useConfirm();
  const { submitChange, isPending } = useSharingChange();

  async function replaceFeed(): Promise<void> {
    const texts = { title: t('feed.replaceTitle'), message: t('feed.replaceMessage') };
    if (!(await confirm({ ...texts, confirmLabel: t('feed.replaceConfirm'), isDestructive: true }))) return;
    submitChange({ apply: () => createCalendarFeed(account, status), successMessage: t('feed.replaced') });
  }

  async function revokeFeed(): Promise<void> {
    const texts = { title: t('feed.revokeTitle'), message: t('feed.revokeMessage') };
    if (!(await confirm({ ...texts, confirmLabel: t('feed.revoke'), isDestructive: true }))) return;
    submitChange({ apply: () => revokeCalendarFeed(account), successMessage: t('feed.revoked') });
  }

  return (
    <>
      <ListRow
        icon="refresh"
        variant="accent"
        title={t('feed.replace')}
        isDisabled={isPending}
        onPress={() => void replaceFeed()}
      />
      <ListRow
        icon="link_off"
        variant="danger"
        title={t('feed.revoke')}
        isDisabled={isPending}
        onPress={() => void revokeFeed()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: spacing.md },
});
