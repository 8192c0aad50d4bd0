import { AccessibilityInfo } from 'react-native';

/** Jest runs as iOS, where each announcement is queued through this method. */
function getAnnouncementMock() {
  return jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
}

beforeEach(() => getAnnouncementMock().mockClear());

/** The messages that the screen reader has received in this test, oldest first. */
export function listAnnouncements(): string[] {
  return getAnnouncementMock().mock.calls.map(([message]) => message);
}
