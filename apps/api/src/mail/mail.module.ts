import { Global, Module } from '@nestjs/common';
import { MailGateway } from './mail-gateway';
import { SmtpMailGateway } from './smtp-mail-gateway';

@Global()
@Module({
  providers: [{ provide: MailGateway, useClass: SmtpMailGateway }],
  exports: [MailGateway],
})
export class MailModule {}
