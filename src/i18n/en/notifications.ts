import type { ErrorMessages } from '../ErrorMessages';

export const notifications = {} as const;

export const notificationsErrors = {} as const satisfies ErrorMessages;
