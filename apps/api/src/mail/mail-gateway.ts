/** An e-mail as structured plain text. The template escapes every value. */
export interface Mail {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A one-time code, shown large. */
  code?: string;
  listItems?: string[];
  action?: { label: string; url: string };
  footnote?: string;
}

/** Injection token for sending e-mail. Call it from a job, so that a failure is retried. */
export abstract class MailGateway {
  abstract sendMail(mail: Mail): Promise<void>;
}
