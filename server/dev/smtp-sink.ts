import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
}

/** A loopback SMTP server that keeps what it receives. */
export class SmtpSink {
  private readonly emails: ReceivedEmail[] = [];
  private readonly server: SMTPServer;

  constructor(onEmail?: (email: ReceivedEmail) => void) {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, { envelope }, callback) => {
        simpleParser(stream).then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const email = { to: address, subject, text };
            this.emails.unshift(email);
            onEmail?.(email);
          }
          callback();
        }, callback);
      },
    });
  }

  /** Listens on `port`, or on a free one, and returns the `SMTP_URL`. */
  async start(port = 0): Promise<string> {
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise(resolve => {
      this.server.close(resolve);
    });
  }

  /** Returns the messages for `to`, or all of them, newest first. */
  listEmails(to?: string): ReceivedEmail[] {
    return this.emails.filter(email => to === undefined || email.to === to);
  }
}
