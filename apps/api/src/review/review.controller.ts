import { Controller, Get, Query } from '@nestjs/common';
import type {
  ExpiringSubcontractor,
  FollowUp,
  HomeCounts,
  Page,
  ReviewItem,
} from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import { PageQueryDto } from '../http/page-query.dto';
import { CurrentGrant, Returns } from '../http/route.decorators';
import {
  ExpiringPageDto,
  FollowUpPageDto,
  HomeCountsDto,
  ReviewQueuePageDto,
} from './dto/review.dto';
import { WorklistService } from './worklist.service';

@Controller()
@Access('organization')
export class ReviewController {
  constructor(private readonly worklists: WorklistService) {}

  @Get('review-queue')
  @Returns(ReviewQueuePageDto)
  listPendingRecords(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<ReviewItem>> {
    return this.worklists.listPendingRecords(grant, query);
  }

  @Get('expiring-subcontractors')
  @Returns(ExpiringPageDto)
  listExpiringSubcontractors(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<ExpiringSubcontractor>> {
    return this.worklists.listExpiringSubcontractors(grant, query);
  }

  @Get('follow-ups')
  @Returns(FollowUpPageDto)
  listFollowUps(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<FollowUp>> {
    return this.worklists.listFollowUps(grant, query);
  }

  @Get('home-counts')
  @Returns(HomeCountsDto)
  getHomeCounts(@CurrentGrant() grant: Grant): Promise<HomeCounts> {
    return this.worklists.getHomeCounts(grant);
  }
}
