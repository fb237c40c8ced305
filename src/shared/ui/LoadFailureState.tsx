import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';

type LoadFailureStateProps = {
  failure: { isOffline: boolean; message: string };
  /** The title of any failure but an offline one. */
  errorTitle?: string;
  offlineTitle: string;
  /** Defaults to `failure.message`. */
  offlineMessage?: string;
  onRetry: () => void;
};

/** For a failed request without cached data. `describeLoadFailure` gives `failure`. */
export function LoadFailureState({
  failure,
  errorTitle,
  offlineTitle,
  offlineMessage = failure.message,
  onRetry,
}: LoadFailureStateProps): ReactElement {
  if (failure.isOffline) return <OfflineState title={offlineTitle} message={offlineMessage} onRetry={onRetry} />;
  return <ErrorState title={errorTitle} message={failure.message} onRetry={onRetry} />;
}
