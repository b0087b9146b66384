/** `copied`: there is no share sheet, and the text is on the clipboard. */
export type ShareText = (
  text: string,
) => Promise<'shared' | 'copied' | 'cancelled' | 'failed'>;
