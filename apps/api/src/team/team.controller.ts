import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, Team } from '@toeboard/contracts';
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
import { CreateTeamDto, TeamDto, TeamPageDto, UpdateTeamDto } from './dto/team.dto';
import { TeamService } from './team.service';

@Controller('teams')
export class TeamController {
  constructor(private readonly teamService: TeamService) {}

  @Get()
  @Access('organization')
  @Returns(TeamPageDto)
  listTeams(@CurrentGrant() grant: Grant, @Query() query: PageQueryDto): Promise<Page<Team>> {
    return this.teamService.listTeams(grant, query);
  }

  @Get(':id')
  @Access('organization')
  @Returns(TeamDto)
  getTeam(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Team> {
    return this.teamService.getTeam(grant, id);
  }

  @Post()
  @Access('admin')
  @Returns(TeamDto)
  createTeam(@CurrentChange() change: UserChange, @Body() body: CreateTeamDto): Promise<Team> {
    return this.teamService.createTeam(change, body);
  }

  @Patch(':id')
  @Access('admin')
  @Returns(TeamDto)
  updateTeam(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateTeamDto,
  ): Promise<Team> {
    return this.teamService.updateTeam(change, id, body);
  }

  @Delete(':id')
  @Access('admin')
  @ReturnsNoContent()
  deleteTeam(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.teamService.deleteTeam(change, id);
  }
}
