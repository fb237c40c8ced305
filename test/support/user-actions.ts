import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for a control with that role and accessible name, and presses the topmost one. */
export async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(controls.at(-1)!);
}

/** The keys are the labels of the fields. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export async function openMoreRow(name: string) {
  await fireEventAsync.press(await screen.findByLabelText(/^More/));
  await pressControl(name);
}
