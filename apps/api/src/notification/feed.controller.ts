import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Notification, Page, UnreadCount } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import {
  MarkAllReadDto,
  NotificationPageDto,
  NotificationQueryDto,
  UnreadCountDto,
} from './dto/notification.dto';
import { FeedService } from './feed.service';

@Controller('notifications')
@Access('organization')
export class FeedController {
  constructor(private readonly feedService: FeedService) {}

  @Get()
  @Returns(NotificationPageDto)
  listNotifications(
    @CurrentGrant() grant: Grant,
    @Query() query: NotificationQueryDto,
  ): Promise<Page<Notification>> {
    return this.feedService.listNotifications(grant, query);
  }

  @Get('unread-count')
  @Returns(UnreadCountDto)
  countUnread(@CurrentGrant() grant: Grant): Promise<UnreadCount> {
    return this.feedService.countUnread(grant);
  }

  @Post('read-all')
  @ReturnsNoContent()
  markAllRead(@CurrentChange() change: UserChange, @Body() body: MarkAllReadDto): Promise<void> {
    return this.feedService.markAllRead(change, body);
  }

  @Post(':id/read')
  @ReturnsNoContent()
  markRead(@CurrentChange() change: UserChange, @IdParam() notificationId: string): Promise<void> {
    return this.feedService.markRead(change, notificationId);
  }
}
