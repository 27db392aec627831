import { Module } from '@nestjs/common';
import { MemberModule } from '../member/member.module';
import { MentionService } from './mention.service';

@Module({ imports: [MemberModule], providers: [MentionService], exports: [MentionService] })
export class MentionModule {}
