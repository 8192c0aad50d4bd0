import type { Schemas } from '../api/types';

/** The payload of each event that the server emits, as a schema of the OpenAPI file. */
export interface ServerEvents {
  'chat:message': Schemas['ChatMessage'];
  'chat:delete': Schemas['ChatDeletion'];
  'chat:status': Schemas['ChatStatus'];
  'chat:reload': Schemas['ChatRoom'];
  'live:state': Schemas['StreamStatus'];
  'live:viewers': Schemas['StreamViewers'];
  'notifications:changed': Record<string, never>;
}

/** The `request` and `response` of each event that the app emits. */
export interface ClientEvents {
  'chat:join': {
    request: Schemas['ChatRoom'];
    response: Schemas['ChatJoinResult'];
  };
  'chat:leave': {
    request: Schemas['ChatRoom'];
    response: Schemas['SocketSuccess'];
  };
  'chat:send': {
    request: Schemas['ChatSendRequest'];
    response: Schemas['ChatSendResult'];
  };
  'chat:delete': {
    request: Schemas['ChatDeleteRequest'];
    response: Schemas['SocketSuccess'];
  };
}
