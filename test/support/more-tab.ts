import { fireEventAsync, screen } from '@testing-library/react-native';

export async function findAndPressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function openMoreRow(name: string) {
  await fireEventAsync.press(await screen.findByLabelText(/^More/));
  await findAndPressButton(name);
}
