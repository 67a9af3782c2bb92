import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { scratchFolder } from './database.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Starts the CLI with none of the developer's own settings, so that no live store is reached. */
export function spawnCli(args, { env = {}, cli = CLI } = {}) {
  const { PATH, WEB_DIR } = process.env;
  const dataDir = env.DATA_DIR ?? scratchFolder();
  const child = spawn(process.execPath, [cli, ...args], {
    env: { PATH, WEB_DIR, PORT: '0', RATE_LIMIT_PER_MINUTE: '0', ...env, DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, dataDir, output, ended };
}

export const runCli = (args, options) => spawnCli(args, options).ended;

/** Runs `serve` and resolves once it has printed its address. */
export async function startServerProcess({ args = [], ...options } = {}) {
  const { child, dataDir, output, ended } = spawnCli(['serve', ...args], options);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [address] = /http:\/\/\S+(?=\s)/.exec(output.stdout) ?? [];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, dataDir, output, pid: child.pid, stop };
}
