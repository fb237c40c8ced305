import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { Button } from '../../../src/shared/ui/Button';
import { useDiscardGuard } from '../../../src/shared/ui/use-discard-guard';
import { renderComponent } from '../render-component';
import { pressButton } from './press-button';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<{ Home: undefined; Form: undefined }>();

function Form({ isDirty }: { isDirty: boolean }) {
  const leaveScreen = useDiscardGuard(isDirty);
  return <Button label="Save" onPress={leaveScreen} />;
}

function renderForm(isDirty: boolean) {
  return renderComponent(
    <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <Form isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function goBack() {
  return act(async () => navigationRef.goBack());
}

test('an unchanged form closes without a question', async () => {
  await renderForm(false);

  await goBack();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});

test.each([
  ['Keep editing', 'Form'],
  ['Discard', 'Home'],
])('answering "%s" on a changed form ends on %s', async (answer, expectedRouteName) => {
  await renderForm(true);
  await goBack();

  await pressButton(answer);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('a changed form closes without a question after saving', async () => {
  await renderForm(true);

  await pressButton('Save');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});
