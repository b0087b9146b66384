// Babel writes the setting in at build time. A release build refuses to go without it.
declare const process: {env: {CREDIT_BOOK_SERVER?: string}};

export const defaultServer: string = (
  process.env.CREDIT_BOOK_SERVER || 'http://localhost:3000'
).replace(/\/+$/, '');
