export const outbox = {
  outbox: {
    title: 'Unsent entries',
    open: 'Review',
    waiting_one: 'Includes {{count, digits}} pending entry.',
    waiting_other: 'Includes {{count, digits}} pending entries.',
    parked_one:
      '{{count, digits}} entry was refused. It is not counted until you fix it.',
    parked_other:
      '{{count, digits}} entries were refused. They are not counted until you fix them.',
    refused: 'Not counted',
    hasRefused: 'Entry refused',
    unreadable:
      'The unsent entries on this device could not be read, so figures may leave them out.',
    empty: 'Everything has been sent.',
    help: 'Pending entries count in your figures, and are sent by themselves when there is a connection.',
    sendNow: 'Send now',
    tries: 'Tries: {{tries, digits}}',
    inDoubt:
      'This may have reached the server already. You can change it once the server answers.',
    withoutPhoto: 'Send without the photo',
    discard: 'Discard',
    checking: 'Not counted until the server answers: {{n, digits}}.',
    customers: 'New customers waiting to be sent: {{n, digits}}.',
    customerParked: 'A new customer was not added, and needs your answer.',
    kindAndTime: '{{kind}}, {{time}}',
    newCustomer: 'New customer',
    following: 'Entries waiting for this customer: {{n, digits}}',
    delete: 'Delete the entry of {{amount}}',
    reverse: 'Reverse the entry of {{amount}}',
    instead: 'And record in its place:',
    overLimit: 'Charge anyway',
    restore: 'Restore customer',
    join: 'Use the existing ledger',
    keepApart: 'Add as someone else',
    withoutPhone: 'Add without the phone',
    discarding: {
      entry: {
        title: 'Discard this entry?',
        help: '{{amount}} will not be recorded. This cannot be undone.',
      },
      correction: {
        title: 'Discard this correction?',
        help: 'The entry stays as it was.',
      },
      customer: {
        title: 'Discard this customer?',
        help: 'Their waiting entries go too. This cannot be undone.',
      },
    },
    movedOn:
      'This entry has been sent meanwhile. Change it from the customer’s ledger.',
  },
};
