import { Body, Controller, Get, Patch, Post, Put, Query } from '@nestjs/common';
import type { Channel, ChannelSummary, Page, PortalMember, ReadMarker } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { SkipReceipt } from '../change/change.interceptor';
import { PageQueryDto, SearchPageQueryDto } from '../http/page-query.dto';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { PortalMemberPageDto } from '../member/dto/member.dto';
import { ChannelService } from './channel.service';
import {
  ChannelDto,
  ChannelPageDto,
  ChannelSummaryDto,
  CreateChannelDto,
  ReadMarkerDto,
  UpdateChannelDto,
  UpdateReadMarkerDto,
} from './dto/chat.dto';

@Controller()
@Access('organization')
export class ChannelController {
  constructor(private readonly channelService: ChannelService) {}

  @Get('channels')
  @Returns(ChannelPageDto)
  listChannels(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<ChannelSummary>> {
    return this.channelService.listChannels(grant, query);
  }

  @Get('portals/:id/channels')
  @Returns(ChannelPageDto)
  listPortalChannels(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<ChannelSummary>> {
    return this.channelService.listPortalChannels(grant, portalId, query);
  }

  @Get('channels/:id')
  @Returns(ChannelSummaryDto)
  getChannel(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<ChannelSummary> {
    return this.channelService.getChannel(grant, id);
  }

  @Get('channels/:id/mentionable')
  @Returns(PortalMemberPageDto)
  listMentionable(
    @CurrentGrant() grant: Grant,
    @IdParam() id: string,
    @Query() query: SearchPageQueryDto,
  ): Promise<Page<PortalMember>> {
    return this.channelService.listMentionable(grant, id, query);
  }

  @Post('portals/:id/channels')
  @Returns(ChannelDto)
  createChannel(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateChannelDto,
  ): Promise<Channel> {
    return this.channelService.createChannel(change, portalId, body);
  }

  @Patch('channels/:id')
  @Returns(ChannelDto)
  updateChannel(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateChannelDto,
  ): Promise<Channel> {
    return this.channelService.updateChannel(change, id, body);
  }

  @Put('channels/:id/read-marker')
  @SkipReceipt()
  @Returns(ReadMarkerDto)
  updateReadMarker(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateReadMarkerDto,
  ): Promise<ReadMarker> {
    return this.channelService.updateReadMarker(change, id, body);
  }
}
