import {basename} from 'node:path';
import {Worker} from 'node:worker_threads';

/** Runs a module of server/src, such as `exports/xlsxWorker`, on a thread of its own. The package has each as a file. */
export function startThread(module: `${string}Worker`, heapMb: number): Worker {
  const options = {
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: heapMb},
  };
  if (!import.meta.url.endsWith('.ts')) {
    return new Worker(
      new URL(`${basename(module)}.mjs`, import.meta.url),
      options,
    );
  }
  // A thread does not inherit the loader that compiles TypeScript.
  const [loader, entry] = [
    'tsx/esm/api',
    new URL(`${module}.ts`, import.meta.url),
  ].map(path => JSON.stringify(path));
  return new Worker(
    `import(${loader}).then(tsx => {tsx.register(); return import(${entry})})`,
    {
      ...options,
      eval: true,
    },
  );
}
