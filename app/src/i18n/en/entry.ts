export const entry = {
  comma: ', ',
  labelled: '{{label}} {{value}}',
  signed: {charge: '+{{amount}}', payment: '−{{amount}}'},
  recordedOn: 'recorded {{date}}',
  recorded: 'Recorded: {{when}}',
  noPhoto: 'No photo',
  link: {
    replacedBy: 'Replaced by',
    reversedBy: 'Reversed by',
    replaces: 'Replaces',
    reverses: 'Reverses',
  },
  moved: 'This belonged to another customer, and the shop has moved it.',
  correct: 'Correct',
  locked:
    'An entry can be edited or deleted for 24 hours. Correct still puts a mistake right.',
  deleteHelp:
    '{{amount}} will leave the balance. The entry stays in the ledger, struck through.',
  notDeleted:
    'This device could not store the change, so nothing is deleted. Free some space and try again.',
  receipt: {
    title: 'Payment receipt',
    shop: 'Shop',
    customer: 'Customer',
    amount: 'Amount',
    date: 'Date',
    method: 'Paid by',
    reference: 'Reference',
    balance: 'Balance after',
    inCredit: 'In credit after',
    line: '{{label}}: {{value, isolate}}',
    share: 'Share receipt',
    copied: 'Receipt copied. Paste it into a message.',
    failed: 'The receipt could not be shared. Try again.',
  },
  question: {
    start: 'Question this',
    again: 'Ask again',
    reply: 'Answer',
    send: 'Send',
    ask: {
      label: 'What looks wrong?',
      help: 'The shop will read this. The amount stands unless the shop corrects it.',
      sent: 'Your question is with the shop.',
    },
    answer: {
      label: 'Your answer',
      help: 'The customer will read this. The entry stays as it is.',
      sent: 'Answer sent.',
    },
    repeated: 'The shop has already replied to these words.',
    customer: {asked: 'You asked: {{when}}'},
    shop: {asked: 'The customer asked: {{when}}'},
    state: {
      open: 'Waiting for the shop’s answer',
      answered: 'The shop’s answer',
      corrected: 'The shop corrected this entry',
    },
  },
  queue: {
    title: 'Questions',
    count_one: '1 question is waiting for your answer',
    count_other: '{{count, digits}} questions are waiting for your answer',
    correcting:
      'Your correction is waiting to be sent. It will settle this question.',
    empty:
      'No questions are waiting. A customer can question an entry from their own app.',
  },
};
