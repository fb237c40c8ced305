import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { toDisplayDay } from '../../../src/shared/rotation/display-day';
import { RotationBlock } from '../../../src/shared/rotation/RotationBlock';
import { createAbsence, createRotation } from '../../factories/calendar';
import { renderComponent } from '../render-component';

test('a six-character code shrinks to the width at the largest text scale', async () => {
  await renderComponent(
    <RotationBlock day={toDisplayDay(createRotation({ code: '123456' }))} width={42} textScale={1.6} />,
  );

  // A bold digit of the system fonts is about 0.65 em wide.
  expect(StyleSheet.flatten(screen.getByText('123456').props.style).fontSize * 6 * 0.65).toBeLessThan(42);
});

test.each([
  ['Sick', 'Sick'],
  ['Parental leave', 'PL'],
])('an absence labelled "%s" shows "%s"', async (label, expected) => {
  await renderComponent(
    <RotationBlock day={{ kind: 'absence', absence: createAbsence({ code: 'PL', label }) }} width={50} />,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
