import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { findButton } from '../../../test/buttonQueries';
import { renderComponent } from '../../../test/render';
import { persistedQueryOptions } from '../../api/queryPersistence';
import { CrashBoundary } from './CrashBoundary';

function Content({ fetchText }: { fetchText: () => Promise<string> }) {
  const { data } = useQuery({ queryKey: ['text'], queryFn: fetchText });
  if (data === 'Malformed') {
    throw new Error('Render failure');
  }
  return <Text>{data}</Text>;
}

/** The first response crashes the content, and the second does not. */
async function renderCrash() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const fetchText = jest
    .fn()
    .mockResolvedValueOnce('Malformed')
    .mockResolvedValue('Recovered');
  const { user, queryClient } = await renderComponent(
    <CrashBoundary>
      <Content fetchText={fetchText} />
    </CrashBoundary>,
  );
  const retryButton = await findButton('Try again');
  consoleError.mockRestore();
  return { queryClient, pressRetry: () => user.press(retryButton) };
}

test('reloads the response that caused a crash', async () => {
  const { pressRetry } = await renderCrash();
  await pressRetry();
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

test('keeps the data that the app needs offline', async () => {
  const { queryClient, pressRetry } = await renderCrash();
  await queryClient.prefetchQuery({
    ...persistedQueryOptions,
    queryKey: ['zones'],
    queryFn: () => ['Home'],
  });
  await pressRetry();
  await screen.findByText('Recovered');
  expect(queryClient.getQueryData(['zones'])).toEqual(['Home']);
});
