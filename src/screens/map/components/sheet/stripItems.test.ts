import { buildPost } from '../../../../../test/builders';
import { buildMapEvent } from '../../../../../test/mapBuilders';
import { orderStripItems } from './stripItems';

const [firstPost, secondPost, thirdPost] = [
  buildPost(),
  buildPost(),
  buildPost(),
];
const posts = [firstPost, secondPost, thirdPost];

test('only one ongoing event comes among the posts', () => {
  const [firstEvent, secondEvent] = [buildMapEvent(), buildMapEvent()];
  expect(orderStripItems(posts, [firstEvent, secondEvent])).toEqual([
    firstPost,
    secondPost,
    firstEvent,
    thirdPost,
    secondEvent,
  ]);
});

test('an upcoming event comes after the posts', () => {
  const event = buildMapEvent({ state: 'upcoming' });
  expect(orderStripItems(posts, [event])).toEqual([...posts, event]);
});
