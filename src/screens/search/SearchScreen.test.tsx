import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listAnnouncements } from '../../../test/announcements';
import { buildPage } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildPlaceSummary } from '../../../test/mapBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { buildPerson } from '../../../test/peopleBuilders';
import { renderScreen, setOnline } from '../../../test/render';
import { SearchScreen } from './SearchScreen';

jest.useFakeTimers();

const place = buildPlaceSummary();
const person = buildPerson({ handle: 'lisa', displayName: 'Lisa' });

const typeText = (text: string) =>
  fireEvent.changeText(screen.getByRole('searchbox'), text);

async function renderSearch() {
  const placeRequests = mockApi('get', '/places/search', { items: [place] });
  mockApi('get', '/users/search', { items: [person] });
  const result = await renderScreen(SearchScreen, { name: 'Search' });
  return { ...result, placeRequests };
}

beforeEach(() => {
  mockApi('get', '/me/followed-places', buildPage([]));
});

describe('typing', () => {
  it('sends one trimmed request for a burst of keystrokes', async () => {
    const { placeRequests } = await renderSearch();
    ['l', 'li', 'lis '].forEach(typeText);
    await findButton(/^Lisbon/);
    expect(placeRequests.map(({ query }) => query.query)).toEqual(['lis']);
  });

  it('does not render the results again', async () => {
    await renderSearch();
    typeText('lis');
    await findButton(/^Lisa/);
    const row = await findButton(/^Lisbon/);
    const { props } = row;
    typeText('lisb');
    expect(row.props).toBe(props);
  });

  it('a lone @ is not searched for', async () => {
    await renderSearch();
    typeText('@');
    await act(() => jest.runOnlyPendingTimersAsync());
    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('a handle searches only people', async () => {
    const { placeRequests } = await renderSearch();
    typeText('@lis');
    await findButton(/^Lisa/);
    expect(placeRequests).toEqual([]);
  });
});

describe('results', () => {
  it('are counted for a screen reader', async () => {
    await renderSearch();
    typeText('lis');
    await waitFor(() => expect(listAnnouncements().at(-1)).toBe('2 results'));
  });

  it('a place moves the map', async () => {
    const { user, navigations } = await renderSearch();
    typeText('lis');
    await user.press(await findButton(/^Lisbon/));
    const target = { type: 'place', placeId: place.id, bounds: place.bounds };
    expect(navigations).toMatchObject([
      { name: 'Tabs', params: { screen: 'Map', params: { target } } },
    ]);
  });

  it('a person opens their profile', async () => {
    const { user, navigations } = await renderSearch();
    typeText('lis');
    await user.press(await findButton(/^Lisa/));
    expect(navigations).toEqual([
      { name: 'UserProfile', params: { handle: 'lisa' } },
    ]);
  });

  it('people are still listed when the place search fails', async () => {
    await renderSearch();
    mockApiError('get', '/places/search', 'internal_error', 500);
    typeText('lis');
    await screen.findByText('We couldn’t search places.');
    expect(await findButton(/^Lisa/)).toBeOnTheScreen();
  });

  it('a failed search can be retried', async () => {
    const { user } = await renderSearch();
    mockApiError('get', '/users/search', 'network');
    typeText('@lis');
    const retryButton = await findButton('Try again');
    mockApi('get', '/users/search', { items: [person] });
    await user.press(retryButton);
    expect(await findButton(/^Lisa/)).toBeOnTheScreen();
  });

  it('offline, the screen says that search needs a connection', async () => {
    await renderSearch();
    setOnline(false);
    typeText('lis');
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});

describe('before anything is typed', () => {
  async function openResults(...names: RegExp[]) {
    const result = await renderSearch();
    typeText('lis');
    for (const name of names) {
      await result.user.press(await findButton(name));
    }
    typeText('');
    await screen.findByText('Recent');
    return result;
  }

  it('recent searches are listed once each, newest first', async () => {
    await openResults(/^Lisbon/, /^Lisa/, /^Lisbon/);
    const titles = screen.getAllByText(/^Lis(bon|a)$/);
    expect(titles.map(title => title.props.children)).toEqual([
      'Lisbon',
      'Lisa',
    ]);
  });

  it('a recent search can be removed', async () => {
    const { user } = await openResults(/^Lisbon/);
    await user.press(await findButton('Remove Lisbon from recent searches'));
    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });

  it('a followed place opens its screen', async () => {
    mockApi('get', '/me/followed-places', buildPage([place]));
    const { user, navigations } = await renderSearch();
    await user.press(await findButton('View Lisbon'));
    expect(navigations).toEqual([
      { name: 'Place', params: { placeId: place.id } },
    ]);
  });
});
