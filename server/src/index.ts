export type {Runtime} from './runtime';
export {
  postEntries,
  postEntry,
  type NewEntry,
  type Posted,
} from './entries/post';
export {Refusal, StartupError} from './errors';
export {serve} from './serve';
export {startServer, type Overrides, type RunningServer} from './server';
export {readSettings, type Settings} from './settings';
