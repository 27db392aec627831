import { Module } from '@nestjs/common';
import { ComplianceModule } from '../compliance/compliance.module';
import { DocumentModule } from '../document/document.module';
import { QualificationController } from './qualification.controller';
import { QualificationService } from './qualification.service';
import { ReviewService } from './review.service';
import { StateChangeService } from './state-change.service';

@Module({
  imports: [ComplianceModule, DocumentModule],
  controllers: [QualificationController],
  providers: [QualificationService, ReviewService, StateChangeService],
  exports: [QualificationService, StateChangeService],
})
export class QualificationModule {}
