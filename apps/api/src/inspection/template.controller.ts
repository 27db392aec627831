import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import type { Page, Template } from '@toeboard/contracts';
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
  CreateTemplateDto,
  TemplateDto,
  TemplatePageDto,
  UpdateTemplateDto,
} from './dto/inspection.dto';
import { TemplateService } from './template.service';

@Controller('inspection-templates')
export class TemplateController {
  constructor(private readonly templateService: TemplateService) {}

  @Get()
  @Access('organization')
  @Returns(TemplatePageDto)
  listTemplates(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<Template>> {
    return this.templateService.listTemplates(grant, query);
  }

  @Post()
  @Access('admin')
  @Returns(TemplateDto)
  createTemplate(
    @CurrentChange() change: UserChange,
    @Body() body: CreateTemplateDto,
  ): Promise<Template> {
    return this.templateService.createTemplate(change, body);
  }

  @Put(':id')
  @Access('admin')
  @Returns(TemplateDto)
  updateTemplate(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateTemplateDto,
  ): Promise<Template> {
    return this.templateService.updateTemplate(change, id, body);
  }

  @Delete(':id')
  @Access('admin')
  @ReturnsNoContent()
  deleteTemplate(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.templateService.deleteTemplate(change, id);
  }
}
