import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { LIMITS, type Import, type ImportPreview } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { SkipReceipt } from '../change/change.interceptor';
import {
  AcceptsUpload,
  CurrentChange,
  CurrentGrant,
  CurrentUpload,
  IdParam,
  Returns,
} from '../http/route.decorators';
import type { Upload } from '../storage/upload';
import { ImportDto, ImportMappingDto, ImportPreviewDto, SheetSelectionDto } from './dto/import.dto';
import { ImportService } from './import.service';

@Controller()
@Access('organization')
export class ImportController {
  constructor(private readonly importService: ImportService) {}

  @Post('portals/:id/imports')
  @AcceptsUpload(LIMITS.importBytes)
  @Returns(ImportDto)
  createImport(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @CurrentUpload() upload: Upload,
  ): Promise<Import> {
    return this.importService.createImport(change, portalId, upload);
  }

  @Get('imports/:id')
  @Returns(ImportDto)
  getImport(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Import> {
    return this.importService.getImport(grant, id);
  }

  @Patch('imports/:id')
  @Returns(ImportDto)
  selectSheet(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: SheetSelectionDto,
  ): Promise<Import> {
    return this.importService.selectSheet(change, id, body);
  }

  @Post('imports/:id/preview')
  @HttpCode(200)
  @SkipReceipt()
  @Returns(ImportPreviewDto)
  previewImport(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: ImportMappingDto,
  ): Promise<ImportPreview> {
    return this.importService.previewImport(change, id, body);
  }

  @Post('imports/:id/commit')
  @Returns(ImportDto)
  commitImport(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: ImportMappingDto,
  ): Promise<Import> {
    return this.importService.commitImport(change, id, body);
  }
}
