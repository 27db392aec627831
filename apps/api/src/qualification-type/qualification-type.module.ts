import { Module } from '@nestjs/common';
import { QualificationTypeController } from './qualification-type.controller';
import { QualificationTypeService } from './qualification-type.service';
import { TradeController } from './trade.controller';
import { TradeService } from './trade.service';

@Module({
  controllers: [QualificationTypeController, TradeController],
  providers: [QualificationTypeService, TradeService],
  exports: [QualificationTypeService, TradeService],
})
export class QualificationTypeModule {}
