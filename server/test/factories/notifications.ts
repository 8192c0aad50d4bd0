import {
  type Notification,
  notificationPageSchema,
} from '../../src/notifications/notifications.schemas.js';
import type { TestUser } from './users.js';

export async function fetchNotifications(
  user: TestUser,
  path = '/notifications',
): Promise<Notification[]> {
  const response = await user.api.get(path);
  return notificationPageSchema.parse(response.body).items;
}
