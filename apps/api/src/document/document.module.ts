import { Module } from '@nestjs/common';
import { NotificationModule } from '../notification/notification.module';
import { BinController } from './bin.controller';
import { BinService } from './bin.service';
import { ConfirmationService } from './confirmation.service';
import { DocumentListService } from './document-list.service';
import { DocumentController } from './document.controller';
import { DocumentService } from './document.service';
import { EvidenceService } from './evidence.service';
import { ContentExtractor } from './extraction/content-extractor';
import { ExtractionJob } from './extraction/extraction.job';
import { ReadRequestController } from './read-request.controller';
import { ReadRequestService } from './read-request.service';
import { VersionService } from './version.service';

@Module({
  imports: [NotificationModule],
  controllers: [BinController, DocumentController, ReadRequestController],
  providers: [
    BinService,
    ConfirmationService,
    ContentExtractor,
    DocumentListService,
    DocumentService,
    EvidenceService,
    ExtractionJob,
    ReadRequestService,
    VersionService,
  ],
  exports: [DocumentListService, EvidenceService, VersionService],
})
export class DocumentModule {}
