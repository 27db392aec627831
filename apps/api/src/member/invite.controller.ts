import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { InvitableUser, Invite, Page } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto, SearchPageQueryDto } from '../http/page-query.dto';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import { CreateInviteDto, InvitableUserPageDto, InviteDto, InvitePageDto } from './dto/member.dto';
import { InviteService } from './invite.service';

@Controller()
@Access('organization')
export class InviteController {
  constructor(private readonly inviteService: InviteService) {}

  @Get('portals/:id/invites')
  @Returns(InvitePageDto)
  listInvites(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<Invite>> {
    return this.inviteService.listInvites(grant, portalId, query);
  }

  @Get('portals/:id/invitable-users')
  @Returns(InvitableUserPageDto)
  listInvitableUsers(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: SearchPageQueryDto,
  ): Promise<Page<InvitableUser>> {
    return this.inviteService.listInvitableUsers(grant, portalId, query);
  }

  @Post('portals/:id/invites')
  @Returns(InviteDto)
  createInvite(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateInviteDto,
  ): Promise<Invite> {
    return this.inviteService.createInvite(change, portalId, body);
  }

  @Post('invites/:id/resend')
  @HttpCode(200)
  @Returns(InviteDto)
  resendInvite(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<Invite> {
    return this.inviteService.resendInvite(change, id);
  }

  @Delete('invites/:id')
  @ReturnsNoContent()
  revokeInvite(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.inviteService.revokeInvite(change, id);
  }
}
