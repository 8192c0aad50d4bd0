import { EventChatScreen } from '../../screens/chat/EventChatScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const chatArea: Area = {
  screens: <Stack.Screen name="EventChat" component={EventChatScreen} />,
};
