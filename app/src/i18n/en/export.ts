export const exporting = {
  book: 'The shop’s book',
  title: 'Export the book',
  help: 'An Excel file for you or your accountant',
  first: 'Export the book first',
  what: {customers: 'Customers', entries: 'Entries'},
  holds: {
    customers: 'What each owes today, what is overdue, terms and score',
    entries: 'Every purchase and payment, with the balance after it',
  },
  period: 'Period',
  periods: {
    all: 'All',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    chosen: 'Other dates',
  },
  format: 'File type',
  formats: {xlsx: 'Excel', csv: 'CSV'},
  start: 'Export',
  downloaded: 'Look for {{name, isolate}} in your downloads.',
  unsent: 'What this device has not sent yet will not be in the file.',
  tooLarge: {
    customers:
      'An Excel file holds up to {{rows, digits}} customers. Choose CSV, which Excel opens too.',
    entries:
      'An Excel file holds up to {{rows, digits}} entries. Choose a shorter period, or CSV.',
  },
};

export const contacts = {
  title: 'From contacts',
  help: 'Only those you pick leave this phone',
  search: 'Search contacts',
  next: 'Next ({{picked, digits}})',
  pickSome: 'Pick one or more',
  none: 'No contacts can be seen. If you allowed only some, add more in the phone’s settings.',
  noMatch: 'No contact matches.',
  denied: 'To pick customers from your contacts, allow the app to read them.',
  failed: 'Your contacts could not be opened. Try again.',
};
