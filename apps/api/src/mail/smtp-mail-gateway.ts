import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { SETTINGS, type Settings } from '../settings/settings';
import type { Mail, MailGateway } from './mail-gateway';
import { renderHtml, renderText } from './mail-template';

/** Keeps an unresponsive mail server from occupying the job workers for minutes. */
const SMTP_TIMEOUT_MS = 20_000;

@Injectable()
export class SmtpMailGateway implements MailGateway, OnApplicationShutdown {
  private readonly transport;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    this.transport = createTransport({
      url: settings.SMTP_URL,
      pool: true,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transport.sendMail({
      from: this.settings.MAIL_FROM,
      to: mail.to,
      subject: mail.subject,
      text: renderText(mail),
      html: renderHtml(mail),
    });
  }

  onApplicationShutdown(): void {
    this.transport.close();
  }
}
