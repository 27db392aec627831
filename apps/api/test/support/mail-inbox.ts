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
  /** By address. RCPT TO waits for the handler, and fails with the `responseCode` of its error. */
  readonly recipientHandlers = new Map<string, () => Promise<unknown>>();
  private server?: SMTPServer;

  /** Resolves to the value for SMTP_URL. */
  async start(port = 0): Promise<string> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, callback) => {
        Promise.resolve(this.recipientHandlers.get(address)?.()).then(() => callback(), callback);
      },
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
    // A sender that disconnects abruptly is not a failure of the inbox.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  /** The inbox keeps its mails, and can be started again. */
  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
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
