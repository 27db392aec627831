import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import type { Me, Page, WaitingInvite } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Caller } from '../access/caller';
import type { Change } from '../change/change';
import { CurrentCaller, CurrentChange, Returns } from '../http/route.decorators';
import { MeDto, UpdateMeDto, WaitingInvitePageDto } from './dto/me.dto';
import { MeService } from './me.service';

@Controller('me')
@Access('session')
export class MeController {
  constructor(private readonly meService: MeService) {}

  @Get()
  @Returns(MeDto)
  getMe(@CurrentCaller() caller: Caller): Promise<Me> {
    return this.meService.getMe(caller);
  }

  @Patch()
  @Returns(MeDto)
  updateMe(
    @CurrentChange() change: Change,
    @CurrentCaller() caller: Caller,
    @Body() body: UpdateMeDto,
  ): Promise<Me> {
    return this.meService.updateMe(change, caller, body);
  }

  @Get('invites')
  @Returns(WaitingInvitePageDto)
  listWaitingInvites(@CurrentCaller() caller: Caller): Promise<Page<WaitingInvite>> {
    return this.meService.listWaitingInvites(caller);
  }

  @Post('invites/accept')
  @HttpCode(200)
  @Returns(MeDto)
  acceptInvites(@CurrentChange() change: Change, @CurrentCaller() caller: Caller): Promise<Me> {
    return this.meService.acceptInvites(change, caller);
  }
}
