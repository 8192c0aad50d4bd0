import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../test/render';
import { CrashBoundary } from './CrashBoundary';

it('mounts its children again after a crash', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failure');
    }
    return <Text>Recovered</Text>;
  }
  const { user } = await renderComponent(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  shouldThrow = false;
  await user.press(screen.getByRole('button', { name: 'Try again' }));
  consoleError.mockRestore();
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
