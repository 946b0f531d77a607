import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent } from 'node:http';
import path from 'node:path';
import { create as createAxios } from 'axios';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Calls the API as one user. Resolves to the response body, and rejects unless the status is 2xx. */
export function createApiCaller(baseUrl: string, token?: string) {
  const client = createAxios({
    baseURL: baseUrl,
    adapter: 'http',
    // A pooled socket would be reused by the app after the server closed it during a slow launch.
    httpAgent: new Agent({ keepAlive: false }),
    proxy: false,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const createMethod = (method: string) => async (url: string, data?: object) => {
    const response = await client.request({ method, url, data });
    if (response.status >= 300)
      throw new Error(
        `${method} ${url} answered ${response.status}: ${JSON.stringify(response.data)}`,
      );
    return response.data;
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    put: createMethod('PUT'),
  };
}

/** Starts the real server, on an in-memory database, in a child process on a free loopback port. */
export async function startDevServer({ hasDemoData = false, env = {} } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DEMO_DATA: hasDemoData ? 'on' : 'off',
      ...env,
    },
  });
  const baseUrl = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      const address = /API listening on (\S+)/.exec(String(chunk))?.[1];
      if (address) resolve(address);
    });
    child.once('exit', (exitCode) =>
      reject(new Error(`The dev server exited with code ${exitCode}: ${output}`)),
    );
  });

  return {
    baseUrl,
    anonymous: createApiCaller(baseUrl),
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** A server that another process may have started. */
export type ServerConnection = Omit<DevServer, 'stop'>;
