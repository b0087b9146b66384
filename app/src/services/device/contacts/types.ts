/** All that the app takes of a contact. The phone is as it was typed, or empty. */
export interface Contact {
  name: string;
  phone: string;
}

export type ContactSource =
  /** The app lists them, once allowed to. A contact has a line for each number. */
  | {kind: 'list'; read(): Promise<Contact[] | 'denied'>}
  /** The browser's own picker, which must open at a tap. It gives only those picked. */
  | {kind: 'picker'; pick(): Promise<Contact[]>}
  | null;
