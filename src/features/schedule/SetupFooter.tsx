import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleAssignment, ScheduleVersion } from '../../domain/schedule';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useDiscardGuard } from '../../shared/ui/use-discard-guard';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useToday } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { saveAssignment } from '../../state/schedule-actions';
import { summarizeAssignment } from './assignment-summary';
import type { ScheduleDraft } from './schedule-draft';

/** The footer does not scroll, so larger text would hide the weeks on a small phone. */
const MAX_FOOTER_FONT_SCALE = 1.2;

type SetupFooterProps = {
  mode: ScheduleDraft['mode'];
  /** Null until a week is chosen. */
  assignment: ScheduleAssignment | null;
  versions: ScheduleVersion[];
  isDirty: boolean;
  isDisabled: boolean;
};

export function SetupFooter({ mode, assignment, versions, isDirty, isDisabled }: SetupFooterProps): ReactElement {
  const { t } = useTranslation('schedule');
  const account = useAccount();
  const navigation = useRootNavigation();
  const runWrite = useRunWrite();
  const showToast = useToast();
  const leaveScreen = useDiscardGuard(isDirty);
  const today = useToday();
  const assignments = useAccountState((state) => state.assignments);
  const backupTarget = useAccountState((state) => state.settings.backupTarget);
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndLeave(): Promise<void> {
    if (assignment === null) return;
    const { notifications } = await account.platform.scheduler.getPermissionStatus();
    await saveAssignment(account, assignment, versions);
    if (mode === 'first' && notifications === 'undetermined') {
      leaveScreen(() => navigation.replace('AlarmPermission'));
      return;
    }
    showToast(t('setup.saved'));
    leaveScreen();
  }

  function submitAssignment(): void {
    setIsSaving(true);
    runWrite(() => saveAndLeave().finally(() => setIsSaving(false)));
  }

  return (
    <>
      <Text
        variant="caption"
        weight="medium"
        color={assignment ? 'primary' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
        role="status"
        aria-live="polite"
      >
        {assignment === null ? t('setup.weekHint') : summarizeAssignment(assignment, versions, { assignments, today })}
      </Text>
      <Button
        label={t(mode === 'anchor' ? 'setup.confirmWeek' : 'setup.submit')}
        isDisabled={isDisabled || assignment === null}
        isLoading={isSaving}
        onPress={submitAssignment}
      />
      {mode === 'first' && backupTarget === 'account' && (
        <Text variant="footnote" color="secondary" align="center" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
          {t('setup.backupNotice')}
        </Text>
      )}
    </>
  );
}
