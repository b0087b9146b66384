export interface StreamListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, unless the caller closed first. `status` is the HTTP status of a refusal, else null. */
  onClose(status: number | null): void;
}
/** Opens one connection and never reconnects. Returns the function that closes it. */
export type OpenEventStream = (
  url: string,
  accessToken: string,
  listeners: StreamListeners,
) => () => void;
