import { Module } from '@nestjs/common';
import { ReviewController } from './review.controller';
import { WorklistService } from './worklist.service';

@Module({ controllers: [ReviewController], providers: [WorklistService] })
export class ReviewModule {}
