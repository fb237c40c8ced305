import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}
