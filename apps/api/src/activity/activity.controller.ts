import { Controller, Get, Query } from '@nestjs/common';
import type { ActivityEntry, Page } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import { CurrentGrant, Returns } from '../http/route.decorators';
import { ActivityService } from './activity.service';
import { ActivityPageDto, ActivityQueryDto } from './dto/activity.dto';

@Controller()
@Access('organization')
export class ActivityController {
  constructor(private readonly activityService: ActivityService) {}

  @Get('activity')
  @Returns(ActivityPageDto)
  listActivity(
    @CurrentGrant() grant: Grant,
    @Query() query: ActivityQueryDto,
  ): Promise<Page<ActivityEntry>> {
    return this.activityService.listActivity(grant, query);
  }
}
