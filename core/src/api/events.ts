/** The data of one server-sent event. Without `accountId`, the store's profile changed. */
export interface BookEvent {
  storeId: string;
  accountId?: string;
}
