export const settings = {
  profile: 'Profile',
  editProfile: 'Name and phone',
  switchTo: {owner: 'Switch to my shop', customer: 'Switch to customer'},
  switchHelp: {
    owner: 'Keep a book for your own customers',
    customer: 'See the shops where you hold credit',
  },
  language: 'Language',
  locale: {system: 'Device', ar: 'العربية', en: 'English'},
  theme: 'Theme',
  appearance: {system: 'Automatic', light: 'Light', dark: 'Dark'},
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutHelp: 'You will need a new code to sign in again.',
  unsent_one:
    '{{count, digits}} entry has not been sent. It stays on this device and is sent when you sign in here again.',
  unsent_other:
    '{{count, digits}} entries have not been sent. They stay on this device and are sent when you sign in here again.',
  leave: {
    title: 'Remove {{shop, isolate}} from your list?',
    confirm: 'Remove',
    open: {
      action: 'Not my shop',
      message:
        'You will no longer see this ledger. The shop keeps it, and anything owed stays owed. Your QR code is reset, so the shop cannot add you back unless you show it the new one. Your other shops stay as they are.',
      done: 'Removed from your list. You have a new QR code.',
    },
    closed: {
      action: 'Remove from my list',
      message: 'You will not be able to see this ledger again.',
      done: 'Removed from your list',
    },
  },
  erase: {
    title: 'Delete my data',
    you: 'Your account, name, phone and e-mail address are deleted, and this device is cleared.',
    asCustomer:
      'Shops keep the amounts and dates in their books under “Deleted customer”. Notes and photos are deleted.',
    asOwner:
      'Your store, payment keys, photos and the customers who are not linked to the app are deleted. Linked customers keep a list of amounts under “Closed shop”.',
    openBalances:
      'You still have a balance at these shops. Deleting your data does not settle it.',
    unsent_one: '{{count, digits}} entry has not been sent and will be lost.',
    unsent_other:
      '{{count, digits}} entries have not been sent and will be lost.',
    owed: 'You owe {{amount}}',
    inCredit: '{{amount}} in credit',
    done: 'Your data has been deleted.',
    losesBook:
      'You lose the whole book of {{shop, isolate}}, with every record of who owes you.',
    ledgers_one: '{{count, digits}} ledger',
    ledgers_other: '{{count, digits}} ledgers',
    owedToYou: '{{amount}} owed to you',
    heldByYou: '{{amount}} that you hold for customers',
    typeName: 'This cannot be undone. To go on, type “{{shop, isolate}}”.',
    shopName: 'Shop’s name',
    wrongName: 'That is not your shop’s name.',
    inDoubt:
      'The server did not answer, so your data may or may not have been deleted. Check your connection and try again.',
    confirmTitle: 'Delete everything?',
    confirmHelp: 'This cannot be undone.',
    confirm: 'Delete for good',
  },
};
