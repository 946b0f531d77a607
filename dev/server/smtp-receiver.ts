import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../../server/src/adapters/mailer.ts';

const SIGN_IN_SUBJECT_PATTERN = /^(\d{6}) .*sign-in code$/;
const CODE_TIMEOUT_MS = 5_000;
const CODE_POLL_INTERVAL_MS = 10;

export interface SmtpReceiver {
  url: string;
  /** Every email received, oldest first. */
  emails: Email[];
  /** Resolves to the newest code for `address`, once only, or to undefined after the timeout. */
  takeSignInCode(address: string): Promise<string | undefined>;
  stop(): Promise<void>;
}

/** Listens on a free loopback port and prints each sign-in code that it receives. */
export async function startSmtpReceiver(): Promise<SmtpReceiver> {
  const emails: Email[] = [];
  const codesByAddress = new Map<string, string>();

  function storeEmail(email: Email): void {
    emails.push(email);
    const code = SIGN_IN_SUBJECT_PATTERN.exec(email.subject)?.[1];
    if (!code) return;
    codesByAddress.set(email.to, code);
    console.log(`Sign-in code for ${email.to}: ${code}`);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) storeEmail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP receiver error: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    async takeSignInCode(address) {
      const deadlineMs = performance.now() + CODE_TIMEOUT_MS;
      while (!codesByAddress.has(address) && performance.now() < deadlineMs) {
        await sleep(CODE_POLL_INTERVAL_MS);
      }
      const code = codesByAddress.get(address);
      codesByAddress.delete(address);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
