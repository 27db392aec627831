import { Module } from '@nestjs/common';
import { MentionModule } from '../mention/mention.module';
import { NotificationModule } from '../notification/notification.module';
import { PortalModule } from '../portal/portal.module';
import { ChannelController } from './channel.controller';
import { ChannelService } from './channel.service';
import { ChatGateway } from './chat.gateway';
import { MessageQueryService } from './message-query.service';
import { MessageController } from './message.controller';
import { MessageService } from './message.service';

@Module({
  imports: [MentionModule, NotificationModule, PortalModule],
  controllers: [ChannelController, MessageController],
  providers: [ChannelService, ChatGateway, MessageQueryService, MessageService],
  exports: [MessageQueryService],
})
export class ChatModule {}
