import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../services/error-message';
import { reportError } from '../../services/report-error';
import { uploadSharedDays } from '../../services/shared-days';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';

type SharingChange = { apply: () => Promise<void>; successMessage: string };

/** Applies a change of consent, reports its result in a toast, and uploads the days that it covers. */
export function useSharingChange(): { submitChange: (change: SharingChange) => void; isPending: boolean } {
  const account = useAccount();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ apply }: SharingChange) => apply(),
    onSuccess(_, { successMessage }) {
      showToast(successMessage);
      uploadSharedDays(account).catch(reportError);
    },
    onError(error) {
      reportError(error);
      showToast(getErrorMessage(error));
    },
  });
  return { submitChange: mutate, isPending };
}
