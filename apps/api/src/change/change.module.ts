import { Global, Module } from '@nestjs/common';
import { ChangeService } from './change.service';
import { ReceiptService } from './receipt.service';

@Global()
@Module({ providers: [ChangeService, ReceiptService], exports: [ChangeService, ReceiptService] })
export class ChangeModule {}
