import type {Exclusive} from './types';

const lastInLine = new Map<string, Promise<unknown>>();

export const exclusive: Exclusive = (name, work) => {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(() => work());
  // A failure belongs to its own caller; the next in line still runs.
  lastInLine.set(
    name,
    result.then(
      () => {},
      () => {},
    ),
  );
  return result;
};
