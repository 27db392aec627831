import { Module } from '@nestjs/common';
import { DocumentListService } from './document-list.service';
import { DocumentController } from './document.controller';
import { DocumentService } from './document.service';
import { EvidenceService } from './evidence.service';
import { VersionService } from './version.service';

@Module({
  controllers: [DocumentController],
  providers: [DocumentListService, DocumentService, EvidenceService, VersionService],
  exports: [DocumentListService, EvidenceService, VersionService],
})
export class DocumentModule {}
