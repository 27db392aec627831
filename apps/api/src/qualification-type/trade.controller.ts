import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, Trade } from '@toeboard/contracts';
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
  CreateTradeDto,
  TradeDto,
  TradePageDto,
  UpdateTradeDto,
} from './dto/qualification-type.dto';
import { TradeService } from './trade.service';

@Controller('trades')
export class TradeController {
  constructor(private readonly tradeService: TradeService) {}

  @Get()
  @Access('organization')
  @Returns(TradePageDto)
  listTrades(@CurrentGrant() grant: Grant, @Query() query: PageQueryDto): Promise<Page<Trade>> {
    return this.tradeService.listTrades(grant, query);
  }

  @Post()
  @Access('admin')
  @Returns(TradeDto)
  createTrade(@CurrentChange() change: UserChange, @Body() body: CreateTradeDto): Promise<Trade> {
    return this.tradeService.createTrade(change, body);
  }

  @Patch(':id')
  @Access('admin')
  @Returns(TradeDto)
  renameTrade(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateTradeDto,
  ): Promise<Trade> {
    return this.tradeService.renameTrade(change, id, body);
  }

  @Delete(':id')
  @Access('admin')
  @ReturnsNoContent()
  deleteTrade(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.tradeService.deleteTrade(change, id);
  }
}
