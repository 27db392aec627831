import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './wait-until';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The first URL in the text part. */
  link: string | undefined;
}

/** A real SMTP server on loopback that keeps what it receives. */
export class MailInbox {
  readonly mails: ReceivedMail[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0];
        for (const { address } of envelope.rcptTo) {
          this.mails.push({ to: address, subject, text, html: html || '', link });
        }
        callback();
      }, callback);
    },
  });

  /** Resolves to the value for SMTP_URL. */
  async start(port = 0): Promise<string> {
    // A sender that disconnects abruptly is not a failure of the inbox.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Returns the mails to `to` whose subject matches, skipping the inbox's first `fromIndex` mails. */
  findMails(to: string, subject = /./, fromIndex = 0): ReceivedMail[] {
    return this.mails
      .slice(fromIndex)
      .filter((mail) => mail.to === to && subject.test(mail.subject));
  }

  /** Resolves to the latest mail that `findMails` returns, once there is one. */
  waitForMail(to: string, subject = /./, fromIndex = 0): Promise<ReceivedMail> {
    return waitUntil(`a mail to ${to} with subject ${subject}`, () =>
      this.findMails(to, subject, fromIndex).at(-1),
    );
  }
}
