import { Module } from '@nestjs/common';
import { InviteMailJob } from './invite-mail.job';
import { InviteController } from './invite.controller';
import { InviteService } from './invite.service';
import { MemberController } from './member.controller';
import { MemberService } from './member.service';
import { MembershipService } from './membership.service';

@Module({
  controllers: [InviteController, MemberController],
  providers: [InviteMailJob, InviteService, MemberService, MembershipService],
  exports: [MemberService, MembershipService],
})
export class MemberModule {}
