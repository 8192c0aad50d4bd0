import { createAccount } from './support/api';
import {
  emitAs,
  getChatLink,
  getMessage,
  sendChatMessage,
  sendMessages,
  sendMessagesFromAttendees,
} from './support/chat';
import { createEvent, joinEvent } from './support/events';
import { expect, test } from './support/fixtures';

function listNotes(first: number, last: number): string[] {
  return Array.from(
    { length: last - first + 1 },
    (_, index) => `Note ${first + index}`,
  );
}

test('two phones chat live, and a ban removes the messages from both', async ({
  account: organizer,
  location,
  openDevice,
}) => {
  const event = await createEvent(organizer, location);
  const attendee = await createAccount();
  await joinEvent(attendee, event);
  const link = getChatLink(event);
  const { page: organizerPage } = await openDevice({
    account: organizer,
    link,
  });
  const { page: attendeePage } = await openDevice({ account: attendee, link });

  await sendChatMessage(organizerPage, 'Welcome, everyone');
  await expect(getMessage(attendeePage, 'Welcome, everyone')).toBeVisible();
  await sendChatMessage(attendeePage, 'Buy cheap kites');
  await getMessage(organizerPage, 'Buy cheap kites').click({ delay: 800 });
  await organizerPage.getByRole('button', { name: /^Ban and delete/ }).click();
  await organizerPage
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Ban/ })
    .click();

  await expect(attendeePage.getByText('This chat is read-only')).toBeVisible();
  await expect(attendeePage.getByText('Buy cheap kites')).toBeHidden();
  await expect(organizerPage.getByText('Buy cheap kites')).toBeHidden();
});

test('a phone that was offline catches up, without what was deleted', async ({
  account,
  location,
  openDevice,
}) => {
  const event = await createEvent(account, location);
  const [, messageId] = await sendMessages(account, event, listNotes(1, 3));
  const device = await openDevice({ account, link: getChatLink(event) });
  const { page } = device;
  await expect(getMessage(page, 'Note 2')).toBeVisible();

  await device.setOffline(true);
  await expect(page.getByText(/You can send once/)).toBeVisible();
  await sendMessagesFromAttendees(event, listNotes(4, 6));
  await emitAs(account, 'chat:delete', [{ messageId }]);
  await device.setOffline(false);

  await expect(getMessage(page, 'Note 6')).toBeInViewport();
  await expect(
    page.getByText(/^Note \d$/).filter({ visible: true }),
  ).toHaveCount(5);
  await expect(getMessage(page, 'Note 2')).toBeHidden();
});

test('a long chat opens at its end, follows new messages and scrolls back to its start', async ({
  account,
  location,
  openDevice,
}) => {
  const event = await createEvent(account, location);
  await sendMessagesFromAttendees(event, listNotes(1, 70));
  const { page } = await openDevice({ account, link: getChatLink(event) });
  await expect(getMessage(page, 'Note 70')).toBeInViewport();

  await sendMessagesFromAttendees(event, listNotes(71, 90));
  await expect(getMessage(page, 'Note 90')).toBeInViewport();

  await getMessage(page, 'Note 90').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getMessage(page, 'Note 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await page.getByRole('button', { name: 'Latest messages' }).click();
  await expect(getMessage(page, 'Note 90')).toBeInViewport();
});
