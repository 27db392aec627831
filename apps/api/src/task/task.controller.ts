import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, Task, TaskDetail, TaskEvent, Workload } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { CorrectiveActionService } from './corrective-action.service';
import {
  ActionQueryDto,
  CreateTaskDto,
  TaskDetailDto,
  TaskEventPageDto,
  TaskPageDto,
  TaskQueryDto,
  UpdateTaskDto,
  VerifyActionDto,
  WorkloadDto,
  WorkloadQueryDto,
} from './dto/task.dto';
import { TaskHandoverService } from './task-handover.service';
import { TaskQueryService } from './task-query.service';
import { TaskService } from './task.service';

@Controller()
@Access('organization')
export class TaskController {
  constructor(
    private readonly taskService: TaskService,
    private readonly queries: TaskQueryService,
    private readonly handover: TaskHandoverService,
    private readonly actions: CorrectiveActionService,
  ) {}

  @Get('tasks')
  @Returns(TaskPageDto)
  listTasks(@CurrentGrant() grant: Grant, @Query() query: TaskQueryDto): Promise<Page<Task>> {
    return this.queries.listTasks(grant, query);
  }

  @Get('tasks/:id')
  @Returns(TaskDetailDto)
  getTask(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<TaskDetail> {
    return this.queries.getTask(grant, id);
  }

  @Get('tasks/:id/events')
  @Returns(TaskEventPageDto)
  listEvents(
    @CurrentGrant() grant: Grant,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<TaskEvent>> {
    return this.queries.listEvents(grant, id, query);
  }

  @Post('portals/:id/tasks')
  @Returns(TaskDetailDto)
  createTask(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateTaskDto,
  ): Promise<TaskDetail> {
    return this.taskService.createTask(change, portalId, body);
  }

  @Patch('tasks/:id')
  @Returns(TaskDetailDto)
  updateTask(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateTaskDto,
  ): Promise<TaskDetail> {
    return this.taskService.updateTask(change, id, body);
  }

  @Get('portals/:id/corrective-actions')
  @Returns(TaskPageDto)
  listActions(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: ActionQueryDto,
  ): Promise<Page<Task>> {
    return this.actions.listActions(grant, portalId, query);
  }

  @Post('tasks/:id/verify')
  @Returns(TaskDetailDto)
  verifyAction(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: VerifyActionDto,
  ): Promise<TaskDetail> {
    return this.actions.verifyAction(change, id, body);
  }

  @Get('users/:id/workload')
  @Returns(WorkloadDto)
  getWorkload(
    @CurrentGrant() grant: Grant,
    @IdParam() userId: string,
    @Query() query: WorkloadQueryDto,
  ): Promise<Workload> {
    return this.handover.getWorkload(grant, userId, query);
  }
}
