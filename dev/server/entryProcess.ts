import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_ROOT } from '../../scripts/projectRoot';

const SERVER_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

type EntryOptions = {
  /** The process inherits no other variable. */
  environment: Record<string, string>;
  commandArguments?: string[];
  /** By default this file's directory, which has no `.env`. */
  workingDirectory?: string;
};

type EntryProcess = {
  processId: number | undefined;
  /** Standard output and standard error, so far. */
  getOutput(): string;
  /** Resolves the first match of `pattern` in the output. Rejects if the process exits before. */
  waitForOutput(pattern: RegExp): Promise<string>;
  waitForServerUrl(): Promise<string>;
  /** Resolves the exit code. */
  waitForExit(): Promise<number | null>;
  /** Sends SIGTERM, and resolves the exit code. */
  stopProcess(): Promise<number | null>;
};

/** Runs the TypeScript file at `entryPath`, relative to the project, as `npm run server` does. */
export function spawnEntry(entryPath: string, options: EntryOptions): EntryProcess {
  const { environment, commandArguments = [], workingDirectory = __dirname } = options;
  const nodeArguments = ['--max-semi-space-size=4', '--require', require.resolve('tsx/cjs')];
  const child = spawn(
    process.execPath,
    [...nodeArguments, path.join(PROJECT_ROOT, entryPath), ...commandArguments],
    { cwd: workingDirectory, env: environment as NodeJS.ProcessEnv },
  );
  const exitPromise = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => {
      output += chunk;
    });
  }

  function waitForOutput(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      function checkOutput(): void {
        const match = pattern.exec(output);
        if (match) {
          child.stdout.off('data', checkOutput);
          resolve(match[0]);
        }
      }
      child.stdout.on('data', checkOutput);
      checkOutput();
      exitPromise.then(() => reject(new Error(`${entryPath} exited:\n${output}`)));
    });
  }

  return {
    processId: child.pid,
    getOutput: () => output,
    waitForOutput,
    waitForServerUrl: () => waitForOutput(SERVER_URL_PATTERN),
    waitForExit: () => exitPromise,
    stopProcess() {
      child.kill('SIGTERM');
      return exitPromise;
    },
  };
}
