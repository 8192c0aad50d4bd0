import { createAccount } from './support/api';
import { sendChatMessage } from './support/chat';
import { createEvent, joinEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { countPlayedFrames, endStream, goLive } from './support/live';

/** Four seconds of the fake camera's video. */
const MIN_FRAME_COUNT = 60;

test('acceptance 8: a one-minute stream in an event becomes a replay in the event and on the map', async ({
  account,
  location,
  openDevice,
}) => {
  test.slow();
  const organizer = await createAccount();
  const event = await createEvent(organizer, location);
  await joinEvent(account, event);
  const host = await openDevice({ account, link: event.link });
  await host.page.getByRole('button', { name: 'Go live' }).click();
  await goLive(host.page, 'The big one is up');

  const viewer = await openDevice({ account: organizer });

  await test.step('a second account watches the frames advance, and chats', async () => {
    await viewer.page.getByRole('button', { name: 'Live stream pin' }).click();
    await expect.poll(() => countPlayedFrames(viewer.page)).toBeGreaterThan(0);
    const frameCount = await countPlayedFrames(viewer.page);
    await expect
      .poll(() => countPlayedFrames(viewer.page))
      .toBeGreaterThan(frameCount + MIN_FRAME_COUNT);
    await sendChatMessage(viewer.page, 'What a kite');
    await expect(host.page.getByText('What a kite')).toBeVisible();
    await expect(
      host.page.getByRole('img', { name: '1 viewer' }),
    ).toBeVisible();
  });

  await test.step('the stream survives a camera flip and an outage', async () => {
    await host.page.getByRole('button', { name: 'Flip camera' }).click();
    await expect(host.page.getByTestId('live-camera-front')).toBeVisible();
    await host.failRequests('/live/');
    await expect(host.page.getByText('Weak connection')).toBeVisible();
    await host.restoreRequests();
    await expect(host.page.getByText('Weak connection')).toBeHidden();
  });

  await test.step("ending after a minute opens the replay's post", async () => {
    await expect(host.page.getByRole('timer')).toHaveText(/^1:/, {
      timeout: 70_000,
    });
    await endStream(host.page);
    await expect(
      host.page.getByRole('button', { name: 'Watch with chat' }),
    ).toBeVisible();
    await expect(host.page.getByText(/\/ (0:5[89]|1:\d\d)$/)).toBeVisible();
    expect(await host.listFilePaths()).toEqual([]);
  });

  await test.step('the viewer continues to the replay and its chat', async () => {
    await viewer.page
      .getByRole('button', { name: 'Watch replay' })
      .click({ timeout: 45_000 });
    await expect(viewer.page.getByText('What a kite')).toBeVisible({
      timeout: 45_000,
    });
    expect(await countPlayedFrames(viewer.page)).toBeGreaterThan(0);
  });

  await test.step('the replay is on the map and in the event', async () => {
    await viewer.page.getByRole('button', { name: 'Close' }).click();
    await expect(
      viewer.page.getByRole('button', { name: 'Replay pin' }),
    ).toBeVisible();
    await viewer.openLink(event.link);
    await viewer.page.getByRole('tab', { name: 'Streams' }).click();
    await expect(
      viewer.page.getByRole('button', {
        name: /^Replay by .*The big one is up/,
      }),
    ).toBeVisible();
  });
});

test("a ban stops the attendee's stream at once", async ({
  account,
  location,
  openDevice,
}) => {
  const organizer = await createAccount();
  const event = await createEvent(organizer, location);
  await joinEvent(account, event);
  const { page } = await openDevice({ account, link: event.link });
  await page.getByRole('button', { name: 'Go live' }).click();
  await goLive(page, 'From the lawn');

  await organizer.api.put(`/events/${event.id}/bans/${account.id}`);

  await expect(page.getByText('The organizer ended your stream')).toBeVisible();
  await expect(page.getByTestId('live-camera-back')).toBeHidden();
});
