import {MapToolError} from './settings';

export type Report = (line: string) => void;

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

/** Reports a long job at most every few seconds. */
export function throttled(report: Report): Report {
  let last = Date.now();
  return line => {
    if (Date.now() - last < 3000) return;
    last = Date.now();
    report(line);
  };
}

function isUsersMistake(error: unknown): error is Error {
  const code = (error as NodeJS.ErrnoException).code;
  return error instanceof MapToolError || /^ERR_PARSE_ARGS/.test(String(code));
}

export async function runCommand(
  main: (report: Report) => Promise<void>,
): Promise<void> {
  try {
    await main(line => console.log(`Map: ${line}`));
  } catch (error) {
    if (!isUsersMistake(error)) throw error;
    console.error(`Map: ${error.message}`);
    process.exitCode = 1;
  }
}
