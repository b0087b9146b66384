export const saving = {
  unsure: 'It may have been saved all the same. Save again to be sure.',
  kept: 'What you entered is kept on this device.',
  overtaken: 'Saved, except what you changed while it was saving.',
  leave: {
    title: 'Leave without being sure?',
    message:
      'Your last save got no answer, so it may have gone through. Leaving does not undo it.',
    confirm: 'Leave',
  },
  discardRest:
    'What you saved stays. What you changed after that has not been saved.',
};
