import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { ClusterConnection } from './cluster-connection.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { RealtimeService } from './realtime.service.js';

@Module({
  imports: [AuthModule],
  providers: [ClusterConnection, RealtimeGateway, RealtimeService],
  exports: [RealtimeService],
})
export class RealtimeModule {}
