export const pay = {
  title: 'Pay by card',
  youOwe: 'You owe',
  howMuch: 'Amount to pay',
  choice: {
    full: 'Full balance',
    overdue: 'Overdue amount',
    other: 'Other amount',
  },
  amount: 'Amount',
  range: 'From {{least}} to {{most}}.',
  toCard: 'Continue to card',
  balanceChanged: 'Your balance has changed. Check the amount and try again.',
  testMode:
    'Test mode: no money is taken, and your balance at this shop will not change.',
  inProgress:
    'A card payment of {{amount}} is in progress. If it goes through, it will appear by itself. Starting another cancels it.',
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
  why: {
    failed:
      'The card was declined or the payment ran out of time. Your balance is unchanged.',
    cancelled: 'The payment was cancelled. Your balance is unchanged.',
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
