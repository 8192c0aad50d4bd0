import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { SECOND_MS } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** The cause is logged, and an SMTP refusal quotes the recipient in its message and its fields. */
function redactAddresses(error: unknown): Error {
  return new Error(String(error).replace(/\S+@\S+/g, '[address]'));
}

@Injectable()
export class EmailCodeMailer {
  private readonly transporter: Transporter;

  constructor(@Inject(CONFIG) config: Config) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendCode(
    email: string,
    code: string,
    lifetimeMinutes: number,
  ): Promise<void> {
    try {
      await this.transporter.sendMail({
        to: { name: '', address: email },
        subject: `${code} is your Hereabouts code`,
        text: [
          `Enter ${code} in Hereabouts to sign in. It works once, for the next ${lifetimeMinutes} minutes.`,
          "If you didn't ask for this code, you can ignore this email.",
        ].join('\n\n'),
      });
    } catch (error) {
      throw new ApiError(
        'email_delivery_failed',
        'The SMTP server did not accept the message',
        { cause: redactAddresses(error) },
      );
    }
  }
}
