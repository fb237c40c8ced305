import { DurationSheet } from '../../../src/shared/ui/DurationSheet';
import { renderComponent } from '../render-component';
import { pressButton } from './press-button';

test('a step past the maximum stops at the maximum', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <DurationSheet isVisible title="Lead time" value={200} max={240} onChange={onChange} onClose={jest.fn()} />,
  );

  await pressButton('Increase Hours');
  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith(240);
});
