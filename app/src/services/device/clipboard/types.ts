/** Empty when there is no text, or reading is refused. */
export type ReadClipboard = () => Promise<string>;
