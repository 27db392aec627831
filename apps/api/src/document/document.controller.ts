import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type {
  Document,
  DocumentFolder,
  DocumentVersion,
  Page,
  VersionHistoryEntry,
} from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import {
  AcceptsUpload,
  CurrentChange,
  CurrentGrant,
  CurrentUpload,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import type { Upload } from '../storage/upload';
import { DocumentListService } from './document-list.service';
import { DocumentService } from './document.service';
import {
  CreateDocumentDto,
  DocumentDto,
  DocumentFolderPageDto,
  DocumentPageDto,
  DocumentQueryDto,
  DocumentVersionDto,
  UpdateDocumentDto,
  VersionHistoryPageDto,
} from './dto/document.dto';
import { VersionService } from './version.service';

@Controller()
@Access('organization')
export class DocumentController {
  constructor(
    private readonly documentService: DocumentService,
    private readonly lists: DocumentListService,
    private readonly versions: VersionService,
  ) {}

  @Get('portals/:id/documents')
  @Returns(DocumentPageDto)
  listDocuments(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: DocumentQueryDto,
  ): Promise<Page<Document>> {
    return this.lists.listDocuments(grant.restrictToPortal(portalId, 'documents'), query);
  }

  @Get('portals/:id/document-folders')
  @Returns(DocumentFolderPageDto)
  listFolders(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<DocumentFolder>> {
    return this.lists.listFolders(grant.restrictToPortal(portalId, 'documents'), query);
  }

  @Post('portals/:id/documents')
  @Returns(DocumentDto)
  createDocument(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateDocumentDto,
  ): Promise<Document> {
    return this.documentService.createDocument(change, portalId, body);
  }

  @Get('documents/:id')
  @Returns(DocumentDto)
  getDocument(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Document> {
    return this.documentService.getDocument(grant, id);
  }

  @Patch('documents/:id')
  @Returns(DocumentDto)
  updateDocument(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateDocumentDto,
  ): Promise<Document> {
    return this.documentService.updateDocument(change, id, body);
  }

  @Delete('documents/:id')
  @ReturnsNoContent()
  deleteDocument(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.documentService.deleteDocument(change, id);
  }

  @Get('documents/:id/versions')
  @Returns(VersionHistoryPageDto)
  listVersions(
    @CurrentGrant() grant: Grant,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<VersionHistoryEntry>> {
    return this.versions.listVersions(grant, id, query);
  }

  @Post('documents/:id/versions')
  @AcceptsUpload()
  @Returns(DocumentVersionDto)
  uploadVersion(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @CurrentUpload() upload: Upload,
  ): Promise<DocumentVersion> {
    return this.versions.uploadVersion(change, id, upload);
  }
}
