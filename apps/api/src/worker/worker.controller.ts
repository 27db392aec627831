import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, Worker } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import {
  CreateWorkerDto,
  UpdateWorkerDto,
  WorkerDto,
  WorkerPageDto,
  WorkerQueryDto,
} from './dto/worker.dto';
import { WorkerService } from './worker.service';

@Controller('subcontractors/:id/workers')
export class WorkerController {
  constructor(private readonly workerService: WorkerService) {}

  @Get()
  @Access('organization')
  @Returns(WorkerPageDto)
  listWorkers(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @Query() query: WorkerQueryDto,
  ): Promise<Page<Worker>> {
    return this.workerService.listWorkers(grant, subcontractorId, query);
  }

  @Post()
  @Access('organization')
  @Returns(WorkerDto)
  createWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @Body() body: CreateWorkerDto,
  ): Promise<Worker> {
    return this.workerService.createWorker(change, subcontractorId, body);
  }

  @Get(':workerId')
  @Access('organization')
  @Returns(WorkerDto)
  getWorker(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.getWorker(grant, subcontractorId, workerId);
  }

  @Patch(':workerId')
  @Access('organization')
  @Returns(WorkerDto)
  updateWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
    @Body() body: UpdateWorkerDto,
  ): Promise<Worker> {
    return this.workerService.updateWorker(change, subcontractorId, workerId, body);
  }

  @Delete(':workerId')
  @Access('organization')
  @Returns(WorkerDto)
  removeWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.removeWorker(change, subcontractorId, workerId);
  }

  @Post(':workerId/restore')
  @Access('organization')
  @Returns(WorkerDto)
  restoreWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.restoreWorker(change, subcontractorId, workerId);
  }

  @Post(':workerId/card')
  @Access('organization')
  @Returns(WorkerDto)
  issueCard(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.issueCard(change, subcontractorId, workerId);
  }

  @Delete(':workerId/card')
  @Access('organization')
  @Returns(WorkerDto)
  withdrawCard(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.withdrawCard(change, subcontractorId, workerId);
  }
}
