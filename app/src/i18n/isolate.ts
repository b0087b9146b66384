/** Text that keeps its own direction inside a sentence of either direction. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}
