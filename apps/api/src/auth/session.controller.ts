import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import type { Page, Session } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Caller } from '../access/caller';
import type { Change } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import {
  CurrentCaller,
  CurrentChange,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import { PushTokenDto, SessionPageDto } from './dto/auth.dto';
import { SessionService } from './session.service';

@Controller()
@Access('session')
export class SessionController {
  constructor(private readonly sessionService: SessionService) {}

  @Post('auth/sign-out')
  @ReturnsNoContent()
  signOut(@CurrentChange() change: Change, @CurrentCaller() caller: Caller): Promise<void> {
    return this.sessionService.revokeSession(change, caller, caller.sessionId);
  }

  @Get('me/sessions')
  @Returns(SessionPageDto)
  listSessions(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<Page<Session>> {
    return this.sessionService.listSessions(caller, query);
  }

  @Delete('me/sessions/:id')
  @ReturnsNoContent()
  revokeSession(
    @CurrentChange() change: Change,
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.sessionService.revokeSession(change, caller, id);
  }

  @Post('me/push-token')
  @ReturnsNoContent()
  setPushToken(
    @CurrentChange() change: Change,
    @CurrentCaller() caller: Caller,
    @Body() body: PushTokenDto,
  ): Promise<void> {
    return this.sessionService.setPushToken(change, caller, body);
  }
}
