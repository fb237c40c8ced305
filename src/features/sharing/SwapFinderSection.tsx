import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useAccount } from '../../state/context';
import { setSwapFinderConsent } from '../../state/sharing-actions';
import { TextRow } from './TextRow';
import { useSharingChange } from './use-sharing-change';

export function SwapFinderSection({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const { submitChange, isPending } = useSharingChange();

  function changeConsent(value: boolean): void {
    submitChange({
      apply: () => setSwapFinderConsent(account, value),
      successMessage: t(value ? 'finder.enabled' : 'finder.disabled'),
    });
  }

  return (
    <>
      <SectionHeader title={t('finder.title')} />
      <RowGroup>
        <SwitchRow
          icon="person_search"
          title={t('finder.toggle')}
          value={isEnabled}
          isDisabled={isPending}
          onChange={changeConsent}
        />
        <TextRow text={t('finder.consent')} />
      </RowGroup>
    </>
  );
}
