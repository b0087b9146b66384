/** The data of one server-sent event: an account changed, or else a store's profile, or else the user's QR code. */
export interface BookEvent {
  accountId?: string;
  storeId?: string;
  userId?: string;
}
