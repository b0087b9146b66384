import type {ReadClipboard} from './types';

export const readClipboard: ReadClipboard = () =>
  navigator.clipboard.readText().catch(() => '');
