export type PositionResult =
  | {status: 'found'; lat: number; lng: number; /** Metres. */ accuracy: number}
  | {status: 'denied' | 'timeout' | 'unavailable'};
export type CurrentPosition = () => Promise<PositionResult>;
