import { execFile } from 'node:child_process';

export interface ScriptResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs a TypeScript file to its end, as its npm script does. */
export function runScript(
  databaseUrl: string,
  ...scriptAndArguments: string[]
): Promise<ScriptResult> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', ...scriptAndArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
