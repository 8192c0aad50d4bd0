import { Controller, Delete, Get, Param, Query } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import { ChatDeletionService } from './chat-deletion.service.js';
import { ChatHistoryService } from './chat-history.service.js';
import {
  type ChangesQuery,
  changesQuerySchema,
  type ChatChanges,
  chatChangesSchema,
  type ChatHistory,
  chatHistorySchema,
  type ChatRoom,
  type HistoryQuery,
  historyQuerySchema,
  roomParamsSchema,
  type SenderParams,
  senderParamsSchema,
} from './chat.schemas.js';

@Controller('chats/:roomType/:roomId')
export class ChatController {
  constructor(
    private readonly deletion: ChatDeletionService,
    private readonly history: ChatHistoryService,
  ) {}

  @Get('messages')
  @Responds(chatHistorySchema)
  listMessages(
    @ViewerId() viewerId: string,
    @Param({ schema: roomParamsSchema }) room: ChatRoom,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<ChatHistory> {
    return this.history.listMessages(room, viewerId, query);
  }

  @Get('changes')
  @Responds(chatChangesSchema)
  listChanges(
    @ViewerId() viewerId: string,
    @Param({ schema: roomParamsSchema }) room: ChatRoom,
    @Query({ schema: changesQuerySchema }) { afterSequence }: ChangesQuery,
  ): Promise<ChatChanges> {
    return this.history.listChanges(room, viewerId, afterSequence);
  }

  @Delete('senders/:senderId/messages')
  @RespondsNoContent()
  deleteSenderMessages(
    @ViewerId() viewerId: string,
    @Param({ schema: senderParamsSchema }) { senderId, ...room }: SenderParams,
  ): Promise<void> {
    return this.deletion.deleteSenderMessages(room, senderId, viewerId);
  }
}
