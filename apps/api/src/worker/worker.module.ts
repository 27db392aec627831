import { Module } from '@nestjs/common';
import { ComplianceModule } from '../compliance/compliance.module';
import { PdfModule } from '../output/pdf/pdf.module';
import { QualificationTypeModule } from '../qualification-type/qualification-type.module';
import { CardSheetController } from './card-sheet.controller';
import { CardSheetService } from './card-sheet.service';
import { WorkerPhotoService } from './worker-photo.service';
import { WorkerController } from './worker.controller';
import { WorkerService } from './worker.service';

@Module({
  imports: [ComplianceModule, PdfModule, QualificationTypeModule],
  controllers: [WorkerController, CardSheetController],
  providers: [WorkerService, WorkerPhotoService, CardSheetService],
})
export class WorkerModule {}
