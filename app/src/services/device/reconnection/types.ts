/** Calls back each time the connection returns, until the returned function is called. */
export type OnReconnection = (listener: () => void) => () => void;
