export const saving = {
  unsure: 'It may already be saved.',
  kept: 'This device keeps a copy.',
  overtaken: 'Saved, except what you changed while it was saving.',
  leave: {
    title: 'Leave without being sure?',
    message:
      'Your last save got no answer, so it may have gone through. Leaving does not undo it.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  discardRest:
    'What you saved stays. What you changed after that has not been saved.',
};
