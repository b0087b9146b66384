export const qr = {
  label: 'Your QR code',
  help: 'Show this to a shop and it can add you at once.',
  onCard: 'Scan to add me to your shop’s book',
  saveToGallery: 'Save to gallery',
  share: 'Share',
  saved: 'Your code is saved.',
  failed: 'The picture could not be made. Try again.',
  reset: 'Reset my code',
  resetTitle: 'Make a new code?',
  resetHelp:
    'Saved and shared copies of this code stop working. Shops that have added you stay on your list.',
  resetConfirm: 'Reset',
  wasReset: 'You have a new code.',
};
