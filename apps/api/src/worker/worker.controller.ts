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
@Access('organization')
export class WorkerController {
  constructor(private readonly workerService: WorkerService) {}

  @Get()
  @Returns(WorkerPageDto)
  listWorkers(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @Query() query: WorkerQueryDto,
  ): Promise<Page<Worker>> {
    return this.workerService.listWorkers(grant, subcontractorId, query);
  }

  @Post()
  @Returns(WorkerDto)
  createWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @Body() body: CreateWorkerDto,
  ): Promise<Worker> {
    return this.workerService.createWorker(change, subcontractorId, body);
  }

  @Get(':workerId')
  @Returns(WorkerDto)
  getWorker(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.getWorker(grant, subcontractorId, workerId);
  }

  @Patch(':workerId')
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
  @Returns(WorkerDto)
  removeWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.removeWorker(change, subcontractorId, workerId);
  }

  @Post(':workerId/restore')
  @Returns(WorkerDto)
  restoreWorker(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.restoreWorker(change, subcontractorId, workerId);
  }

  @Post(':workerId/card')
  @Returns(WorkerDto)
  issueCard(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.issueCard(change, subcontractorId, workerId);
  }

  @Delete(':workerId/card')
  @Returns(WorkerDto)
  withdrawCard(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @IdParam('workerId') workerId: string,
  ): Promise<Worker> {
    return this.workerService.withdrawCard(change, subcontractorId, workerId);
  }
}
