import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { SETTINGS, type Settings } from '../settings/settings';
import type { Mail, MailGateway } from './mail-gateway';
import { renderHtml, renderText } from './mail-template';

/** Keeps an unresponsive mail server from occupying the job workers for minutes. */
const SMTP_TIMEOUT_MS = 20_000;

/** A 5xx reply to AUTH or MAIL FROM does not count: it passes once the operator corrects a setting. */
function isPermanentRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = Object(error) as {
    command?: string;
    responseCode?: number;
  };
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

@Injectable()
export class SmtpMailGateway implements MailGateway, OnApplicationShutdown {
  private readonly logger = new Logger(SmtpMailGateway.name);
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
    try {
      await this.transport.sendMail({
        from: this.settings.MAIL_FROM,
        to: mail.to,
        subject: mail.subject,
        text: renderText(mail),
        html: renderHtml(mail),
      });
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      this.logger.warn(`Mail rejected permanently, and not retried: ${String(error)}`);
    }
  }

  onApplicationShutdown(): void {
    this.transport.close();
  }
}
