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
    discardTitle: 'Discard this entry?',
    discardHelp: '{{amount}} will not be recorded. This cannot be undone.',
    movedOn:
      'This entry has been sent meanwhile. Change it from the customer’s ledger.',
  },
};
