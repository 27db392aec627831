import { Body, Controller, Get, Patch } from '@nestjs/common';
import type { Notification, NotificationSettings, Page } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Caller } from '../access/caller';
import type { Change } from '../change/change';
import { CurrentCaller, CurrentChange, Returns } from '../http/route.decorators';
import {
  NotificationPageDto,
  NotificationSettingsDto,
  UpdateNotificationSettingDto,
} from './dto/notification.dto';
import { NotificationSettingsService } from './notification-settings.service';
import { PushService } from './push.service';

/** Push and e-mail delivery. These routes span all of the caller's organizations. */
@Controller('me')
@Access('session')
export class DeliveryController {
  constructor(
    private readonly pushService: PushService,
    private readonly settingsService: NotificationSettingsService,
  ) {}

  @Get('pushes')
  @Returns(NotificationPageDto)
  listPendingPushes(@CurrentCaller() caller: Caller): Promise<Page<Notification>> {
    return this.pushService.listPendingPushes(caller);
  }

  @Get('notification-settings')
  @Returns(NotificationSettingsDto)
  getSettings(@CurrentCaller() caller: Caller): Promise<NotificationSettings> {
    return this.settingsService.getSettings(caller);
  }

  @Patch('notification-settings')
  @Returns(NotificationSettingsDto)
  updateSetting(
    @CurrentChange() change: Change,
    @CurrentCaller() caller: Caller,
    @Body() body: UpdateNotificationSettingDto,
  ): Promise<NotificationSettings> {
    return this.settingsService.updateSetting(change, caller, body);
  }
}
