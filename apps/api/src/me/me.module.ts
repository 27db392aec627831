import { Module } from '@nestjs/common';
import { MemberModule } from '../member/member.module';
import { MeController } from './me.controller';
import { MeService } from './me.service';

@Module({ imports: [MemberModule], controllers: [MeController], providers: [MeService] })
export class MeModule {}
