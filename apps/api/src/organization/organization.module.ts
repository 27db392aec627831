import { Module } from '@nestjs/common';
import { MemberModule } from '../member/member.module';
import { OrganizationController } from './organization.controller';
import { OrganizationService } from './organization.service';
import { UserController } from './user.controller';
import { UserService } from './user.service';

@Module({
  imports: [MemberModule],
  controllers: [OrganizationController, UserController],
  providers: [OrganizationService, UserService],
  exports: [OrganizationService, UserService],
})
export class OrganizationModule {}
