import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, QualificationType } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import {
  CreateQualificationTypeDto,
  QualificationTypeDto,
  QualificationTypePageDto,
  UpdateQualificationTypeDto,
} from './dto/qualification-type.dto';
import { QualificationTypeService } from './qualification-type.service';

@Controller('qualification-types')
export class QualificationTypeController {
  constructor(private readonly typeService: QualificationTypeService) {}

  @Get()
  @Access('organization')
  @Returns(QualificationTypePageDto)
  listTypes(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<QualificationType>> {
    return this.typeService.listTypes(grant, query);
  }

  @Post()
  @Access('admin')
  @Returns(QualificationTypeDto)
  createType(
    @CurrentChange() change: UserChange,
    @Body() body: CreateQualificationTypeDto,
  ): Promise<QualificationType> {
    return this.typeService.createType(change, body);
  }

  @Patch(':id')
  @Access('admin')
  @Returns(QualificationTypeDto)
  updateType(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateQualificationTypeDto,
  ): Promise<QualificationType> {
    return this.typeService.updateType(change, id, body);
  }

  @Delete(':id')
  @Access('admin')
  @ReturnsNoContent()
  deleteType(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.typeService.deleteType(change, id);
  }
}
