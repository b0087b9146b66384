export const ledger = {
  ledger: {
    settings: 'Settings',
    archived: 'This customer is archived. You can still record payments.',
    older: 'Could not load older entries.',
  },
  history: {
    type: 'Type of entry',
    all: 'All',
    charge: 'Charges',
    payment: 'Payments',
    anyDate: 'Any date',
    range: '{{from}} – {{to}}',
    chooseDates: 'Choose dates',
    datesHelp: 'Tap the first day, then the last.',
    apply: 'Show entries',
    empty: 'No entries yet. Open a customer to record a charge or a payment.',
    noMatch: 'No entries match these filters.',
  },
};
