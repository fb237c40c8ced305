import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../src/shared/ui/Button';
import { useToast } from '../../../src/shared/ui/Toast';
import { renderComponent } from '../render-component';
import { pressButton } from './press-button';

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return <Button label="Delete" onPress={() => showToast('Note deleted', { label: 'Undo', onPress: onUndo })} />;
}

async function showDeletionToast() {
  const onUndo = jest.fn();
  await renderComponent(<DeleteButton onUndo={onUndo} />);
  await pressButton('Delete');
  return onUndo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is announced to screen readers', async () => {
  await showDeletionToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Note deleted');
});

test('pressing the action runs it and closes the toast', async () => {
  const onUndo = await showDeletionToast();

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Note deleted')).toBeNull();
});

test('a toast closes after its timeout', async () => {
  await showDeletionToast();

  await act(async () => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Note deleted')).toBeNull();
});
