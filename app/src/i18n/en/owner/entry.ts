export const entry = {
  entry: {
    title: 'Entry',
    new: {charge: 'New charge', payment: 'New payment'},
    edit: 'Edit entry',
    kindAndTime: '{{kind}}, {{time}}',
    owes: 'Owes {{balance}}, with {{available}} available',
    inCredit: '{{balance}} in credit, with {{available}} available',
    amount: 'Amount',
    note: 'Note',
    noteHelp: 'The customer can see the note and the photo.',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove photo',
    openPhoto: 'Enlarge the photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    overLimitTitle: 'Over the credit limit',
    overLimitHelp:
      'This charge is {{amount}}, and {{name, isolate}} has {{available}} available. It will be marked as over limit.',
    overLimitEditHelp:
      'This charge is {{amount}}, and {{name, isolate}} had {{available}} available when it was made. It will be marked as over limit.',
    overLimitConfirm: 'Charge anyway',
    notStored:
      'This device could not store the entry, so it is not saved. Free some space and try again.',
    whichDay: 'What is the date today?',
    wrongClock:
      'This device’s clock has gone back. Choose today’s date for this entry.',
    testHelp: 'A test payment. No money moved, and no balance changed.',
    earlier: 'Earlier values',
    replaced: 'Changed: {{when}}',
    deleteTitle: 'Delete this entry?',
    deleteHelp: '{{amount}} will leave the ledger and the balance.',
  },
  calendar: {previous: 'Previous month', next: 'Next month'},
};
