export const pay = {
  title: 'Pay by card',
  youOwe: 'You owe',
  howMuch: 'Amount to pay',
  choice: {
    full: 'Full balance',
    rest: 'The rest',
    overdue: 'Overdue amount',
    other: 'Other amount',
  },
  amount: 'Amount',
  range: 'From {{least}} to {{most}}.',
  toCard: 'Continue to card',
  balanceChanged:
    'What you can pay has changed. Check the amount and try again.',
  testMode:
    'Test mode: no money is taken, and your balance at this shop will not change.',
  kind: {
    live: 'Card payment of {{amount}}',
    test: 'Test payment of {{amount}}',
  },
  line: {
    open: '{{payment}} in progress',
    pending: '{{payment}} may still go through',
    paid: '{{payment}} went through',
    declined: '{{payment}} was declined',
    timed_out: '{{payment}} ran out of time',
    cancelled: '{{payment}} was cancelled',
    unconfirmed: '{{payment}} was never confirmed',
  },
  resume: 'Resume',
  cancelling: 'Cancelling the payment…',
  notCancelled:
    'The cancellation was not confirmed, so this payment may still go through.',
  finishFirst:
    'Finish or cancel the payment in progress before starting another.',
  covered: 'There is nothing more to pay by card until that payment has ended.',
  nothingOwed: 'You owe this shop nothing.',
  atShop:
    'A card cannot pay less than {{least}}. Pay the remaining {{balance}} at the shop.',
  cardForm: 'Card form',
  paying: '{{amount}} to {{shop, isolate}}',
  leave: {
    title: 'Cancel this payment?',
    message:
      'If your card has already been charged, the payment will still appear by itself.',
    confirm: 'Cancel payment',
    cancel: 'Keep paying',
  },
  succeeded: 'Payment successful',
  paid: '{{amount}} paid to {{shop, isolate}}.',
  testSucceeded: 'Test payment successful',
  tested: '{{amount}} to {{shop, isolate}}, as a test.',
  testResult: 'Test mode: no money was taken, and your balance is unchanged.',
  failed: 'Payment failed',
  ending: {
    pending: {
      title: 'This payment may still go through',
      text: 'The bank has not given its final answer. Do not pay this amount again: the result will appear by itself.',
    },
    declined: {
      title: 'Card declined',
      text: 'No money was taken. Try again, or use another card.',
    },
    timed_out: {
      title: 'Payment timed out',
      text: 'The card form was not finished in time. No money was taken.',
    },
    cancelled: {title: 'Payment cancelled', text: 'No money was taken.'},
    unconfirmed: {
      title: 'Payment not confirmed',
      text: 'The bank gave no final answer in a week. If your card was charged, show the shop your statement.',
    },
  },
  why: {
    unreachable: 'The server could not be reached.',
    noForm: 'The card form could not be shown.',
  },
  mayAppear:
    'If your card was charged, the payment will appear by itself. Check your balance before paying again.',
  keyFault: {
    refused:
      'Your card provider refused your key, so customers cannot pay by card. Enter a new key.',
    wrong_mode:
      'Your card provider says that this key is for the other mode (Test or Live), so customers cannot pay by card. Enter the right key.',
    no_form:
      'The last customer who tried could not pay by card. Your provider may have been down, or your key may be wrong.',
    fix: 'Change the key',
  },
  backToShop: 'Back to the shop',
};
