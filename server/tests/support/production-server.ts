import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';
import { createApiClient } from './api-client.ts';
import { BUILD_DIRECTORY } from './build-server.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

const EMAIL_TIMEOUT_MS = 15_000;

type Environment = Record<string, string>;

async function startSmtpServer() {
  const codesByAddress = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject }) => {
        const code = subject?.match(/\d{6}/)?.[0];
        for (const { address } of envelope.rcptTo) if (code) codesByAddress.set(address, code);
        callback();
      }, callback);
    },
  });
  // A server process that is killed during a delivery resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, codesByAddress };
}

async function spawnServer(environment: Environment) {
  const child = spawn(process.execPath, [path.join(BUILD_DIRECTORY, 'main.js')], {
    env: environment,
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));

  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'server listening') resolve(entry.address.port);
    });
    void exitCode.then((code) =>
      reject(new Error(`Server exited with code ${code}: ${errorOutput}`)),
    );
  });
  return { baseUrl: `http://127.0.0.1:${port}`, logLines, stop };
}

/** An empty data directory and an SMTP server, with which to run the built CLI and server. */
export async function createDeployment() {
  const smtpServer = await startSmtpServer();
  const environment = {
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'roster@example.org',
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    DATA_DIRECTORY: createTemporaryDirectory(),
  };

  async function signIn(baseUrl: string, email: string) {
    const anonymous = createApiClient(baseUrl);
    smtpServer.codesByAddress.delete(email);
    await anonymous.post('/auth/code', { email }).expect(200);
    const code = await vi.waitUntil(() => smtpServer.codesByAddress.get(email), EMAIL_TIMEOUT_MS);
    const { token } = (await anonymous.post('/auth/verify', { email, code }).expect(200)).body;
    return { token: token as string, api: createApiClient(baseUrl, token) };
  }

  return {
    /** Rejects when the command's exit code is not 0. */
    runCli: (args: string[], overrides: Environment = {}) =>
      promisify(execFile)(process.execPath, [path.join(BUILD_DIRECTORY, 'cli.js'), ...args], {
        env: { ...environment, ...overrides },
      }),
    /** Resolves once the server listens. Its `stop` sends a signal and resolves to the exit code. */
    async startServer(overrides: Environment = {}) {
      const server = await spawnServer({ ...environment, ...overrides });
      return { ...server, signIn: (email: string) => signIn(server.baseUrl, email) };
    },
  };
}
