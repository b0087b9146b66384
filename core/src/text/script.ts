import type {Language} from './numberStyle';

/** Which of our two languages a name is written for. */
export function scriptOf(name: string): Language {
  return /[\u0621-\u064a]/.test(name) ? 'ar' : 'en';
}
