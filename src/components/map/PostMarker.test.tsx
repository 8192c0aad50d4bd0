import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render';
import { PostMarker } from './PostMarker';
import { ThemedMap } from './ThemedMap';

const center = { lat: 37.77, lng: -122.44 };

function renderCluster(onPress = jest.fn()) {
  return renderComponent(
    <ThemedMap initialCamera={{ center, zoom: 15 }}>
      <PostMarker
        {...center}
        id="cell"
        label="1,250 posts"
        kind="photo"
        thumbUrl={null}
        count={1250}
        onPress={onPress}
      />
    </ThemedMap>,
  );
}

test('shows the compact count of a cluster', async () => {
  await renderCluster();
  expect(
    screen.getByText('1.2k', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('passes its id to the press handler', async () => {
  const onPress = jest.fn();
  const { user } = await renderCluster(onPress);
  await user.press(screen.getByRole('button', { name: '1,250 posts' }));
  expect(onPress).toHaveBeenCalledWith('cell');
});
