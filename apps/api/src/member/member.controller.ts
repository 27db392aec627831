import { Body, Controller, Delete, Get, Patch, Query } from '@nestjs/common';
import type { MemberCount, Page, PortalMember } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { SearchPageQueryDto } from '../http/page-query.dto';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import {
  HandOverQueryDto,
  MemberCountDto,
  PortalMemberDto,
  PortalMemberPageDto,
  UpdateMemberDto,
} from './dto/member.dto';
import { MemberService } from './member.service';

@Controller('portals/:id/members')
@Access('organization')
export class MemberController {
  constructor(private readonly memberService: MemberService) {}

  @Get()
  @Returns(PortalMemberPageDto)
  listMembers(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: SearchPageQueryDto,
  ): Promise<Page<PortalMember>> {
    return this.memberService.listMembers(grant, portalId, query);
  }

  @Get('count')
  @Returns(MemberCountDto)
  countMembers(@CurrentGrant() grant: Grant, @IdParam() portalId: string): Promise<MemberCount> {
    return this.memberService.countMembers(grant, portalId);
  }

  @Patch(':userId')
  @Returns(PortalMemberDto)
  updateMember(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @IdParam('userId') userId: string,
    @Body() body: UpdateMemberDto,
  ): Promise<PortalMember> {
    return this.memberService.updateMember(change, { portalId, userId }, body);
  }

  @Delete(':userId')
  @ReturnsNoContent()
  removeMember(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @IdParam('userId') userId: string,
    @Query() query: HandOverQueryDto,
  ): Promise<void> {
    return this.memberService.removeMember(change, { portalId, userId }, query);
  }
}
