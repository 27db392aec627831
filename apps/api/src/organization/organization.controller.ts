import { Body, Controller, Patch, Post } from '@nestjs/common';
import type { Organization } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Caller } from '../access/caller';
import type { Change, UserChange } from '../change/change';
import { CurrentCaller, CurrentChange, IdParam, Returns } from '../http/route.decorators';
import {
  CreateOrganizationDto,
  OrganizationDto,
  UpdateOrganizationDto,
} from './dto/organization.dto';
import { OrganizationService } from './organization.service';

@Controller('organizations')
export class OrganizationController {
  constructor(private readonly organizationService: OrganizationService) {}

  @Post()
  @Access('session')
  @Returns(OrganizationDto)
  createOrganization(
    @CurrentChange() change: Change,
    @CurrentCaller() caller: Caller,
    @Body() body: CreateOrganizationDto,
  ): Promise<Organization> {
    return this.organizationService.createOrganization(change, caller, body);
  }

  @Patch(':id')
  @Access('admin')
  @Returns(OrganizationDto)
  updateOrganization(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateOrganizationDto,
  ): Promise<Organization> {
    return this.organizationService.updateOrganization(change, id, body);
  }
}
