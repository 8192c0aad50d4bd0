import { Module } from '@nestjs/common';

import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChatAccessListener } from './chat-access.listener.js';
import { ChatAccessRepository } from './chat-access.repository.js';
import { ChatDeletionService } from './chat-deletion.service.js';
import { ChatHistoryService } from './chat-history.service.js';
import { ChatMessageMapper } from './chat-message.mapper.js';
import { ChatMessagesRepository } from './chat-messages.repository.js';
import { ChatSendingService } from './chat-sending.service.js';
import { ChatSequenceRepository } from './chat-sequence.repository.js';
import { ChatSubscriptionsService } from './chat-subscriptions.service.js';
import { ChatController } from './chat.controller.js';
import { ChatGateway } from './chat.gateway.js';

@Module({
  imports: [RealtimeModule, UsersModule],
  controllers: [ChatController],
  providers: [
    ChatAccessListener,
    ChatAccessRepository,
    ChatDeletionService,
    ChatGateway,
    ChatHistoryService,
    ChatMessageMapper,
    ChatMessagesRepository,
    ChatSendingService,
    ChatSequenceRepository,
    ChatSubscriptionsService,
  ],
  exports: [ChatDeletionService, ChatSubscriptionsService],
})
export class ChatModule {}
