import { parseLink } from './deepLinks';

const API_URL = 'https://hereabouts.example';

test.each([
  ['hereabouts://p/1', 'Post', { postId: '1' }],
  ['hereabouts://e/1/chat', 'EventChat', { eventId: '1' }],
  [`${API_URL}/e/1?invite=abc`, 'Event', { eventId: '1', invite: 'abc' }],
  [`${API_URL}/l/1/`, 'Layer', { layerId: '1' }],
  [`${API_URL}/u/ana#top`, 'UserProfile', { handle: 'ana' }],
])('opens %s at %s', (url, name, params) => {
  expect(parseLink(url, API_URL)).toEqual({ name, params });
});

test.each([
  `${API_URL}.other.example/p/1`,
  'hereabouts://',
  'hereabouts://DeleteAccount',
  'hereabouts://p/%E0%A4%A',
])('ignores %s', url => {
  expect(parseLink(url, API_URL)).toBeNull();
});
