import { Module, RequestMethod, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import compression from 'compression';
import { PdfModule } from '../output/pdf/pdf.module';
import { TaskModule } from '../task/task.module';
import { AuditPackService } from './audit-pack/audit-pack.service';
import { ReportController } from './report.controller';
import { ReportService } from './report.service';

@Module({
  imports: [PdfModule, TaskModule],
  controllers: [ReportController],
  providers: [AuditPackService, ReportService],
  exports: [ReportService],
})
export class ReportModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    // A large matrix is megabytes of repetitive JSON.
    consumer.apply(compression()).forRoutes({ path: 'matrix', method: RequestMethod.GET });
  }
}
