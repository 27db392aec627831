import { Controller, Get, Post, Res } from '@nestjs/common';
import type { StoredFile } from '@toeboard/contracts';
import type { Response } from 'express';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import {
  AcceptsUpload,
  CurrentChange,
  CurrentGrant,
  CurrentUpload,
  IdParam,
  Returns,
} from '../http/route.decorators';
import { DownloadService } from './download.service';
import { StoredFileDto } from './dto/file.dto';
import { FileService } from './file.service';
import type { Upload } from './upload';

@Controller('files')
@Access('organization')
export class FileController {
  constructor(
    private readonly fileService: FileService,
    private readonly downloads: DownloadService,
  ) {}

  @Post()
  @AcceptsUpload()
  @Returns(StoredFileDto)
  uploadFile(
    @CurrentChange() change: UserChange,
    @CurrentUpload() upload: Upload,
  ): Promise<StoredFile> {
    return this.fileService.storeAttachment(change, upload);
  }

  @Get(':fileKey')
  downloadFile(
    @CurrentGrant() grant: Grant,
    @IdParam('fileKey') fileKey: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.downloads.sendFile(grant, fileKey, response);
  }
}
