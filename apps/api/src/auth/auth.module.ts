import { Module } from '@nestjs/common';
import { MemberModule } from '../member/member.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { ChallengeService } from './challenge.service';
import { SessionController } from './session.controller';
import { SessionService } from './session.service';

@Module({
  imports: [MemberModule],
  controllers: [AuthController, SessionController],
  providers: [AuthService, ChallengeService, SessionService],
  exports: [SessionService],
})
export class AuthModule {}
