import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PullToRefresh } from '../../../src/shared/ui/PullToRefresh';

function getControlProps() {
  return screen.UNSAFE_getByType(RefreshControl).props;
}

test('the spinner shows from the render that follows the pull', () => {
  render(<PullToRefresh onRefresh={() => new Promise(() => undefined)} />);

  act(() => getControlProps().onRefresh());

  expect(getControlProps().refreshing).toBe(true);
});

test('the spinner stops when the refresh resolves', async () => {
  render(<PullToRefresh onRefresh={() => Promise.resolve()} />);

  await act(async () => getControlProps().onRefresh());

  expect(getControlProps().refreshing).toBe(false);
});
