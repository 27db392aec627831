import { Controller, Delete, Get, Res } from '@nestjs/common';
import type { DeletionEffect, Page } from '@toeboard/contracts';
import type { Response } from 'express';
import { Access } from '../access/access.decorators';
import type { Caller } from '../access/caller';
import type { Grant } from '../access/grant';
import type { Change } from '../change/change';
import { SkipReceipt } from '../change/change.interceptor';
import {
  CurrentCaller,
  CurrentChange,
  CurrentGrant,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import { sendDownload } from '../http/send-download';
import { AccountDeletionService } from './account-deletion.service';
import { DeletionEffectPageDto } from './dto/account.dto';
import { DataExportService } from './export/data-export.service';

@Controller()
export class AccountController {
  constructor(
    private readonly deletions: AccountDeletionService,
    private readonly dataExports: DataExportService,
  ) {}

  @Get('me/deletion-effects')
  @Access('session')
  @Returns(DeletionEffectPageDto)
  listDeletionEffects(@CurrentCaller() caller: Caller): Promise<Page<DeletionEffect>> {
    return this.deletions.listDeletionEffects(caller);
  }

  @Delete('me')
  @Access('session')
  @SkipReceipt()
  @ReturnsNoContent()
  deleteAccount(@CurrentChange() change: Change, @CurrentCaller() caller: Caller): Promise<void> {
    return this.deletions.deleteAccount(change, caller);
  }

  @Get('exports/organization')
  @Access('admin')
  async exportOrganization(@CurrentGrant() grant: Grant, @Res() response: Response): Promise<void> {
    await sendDownload(response, await this.dataExports.exportOrganization(grant));
  }
}
