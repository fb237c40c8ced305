import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '../../../src/api/errors';
import { describeLoadFailure } from '../../../src/services/error-message';
import { LoadFailureState } from '../../../src/shared/ui/LoadFailureState';
import { renderComponent } from '../render-component';

function FailedOffers({ error }: { error: Error }) {
  return (
    <LoadFailureState
      failure={describeLoadFailure(error)}
      errorTitle="Offers did not load"
      offlineTitle="Offline"
      offlineMessage="Connect to see offers"
      onRetry={jest.fn()}
    />
  );
}

test('a request without a response shows the offline texts', async () => {
  await renderComponent(<FailedOffers error={new NetworkError()} />);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Connect to see offers')).toBeOnTheScreen();
});

test('a refused request shows the error title and the reason', async () => {
  await renderComponent(<FailedOffers error={new ApiError(403, 'unknown_code', 'The depot is closed')} />);

  expect(screen.getByText('Offers did not load')).toBeOnTheScreen();
  expect(screen.getByText('The depot is closed')).toBeOnTheScreen();
});
