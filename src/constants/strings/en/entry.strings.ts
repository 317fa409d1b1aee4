export const entry = {
  add: 'Add entry',
  newTitle: 'New entry',
  editTitle: 'Edit entry',
  notePlaceholder: 'What was it for?',
  suggestions: 'Earlier notes',
  marks: {
    photo: 'has a photo',
    repeat: 'repeats',
  },
  errors: {
    categoryRequired: 'Choose a category.',
    tooFarAhead: 'Choose a date and time at most 1 day from now.',
  },
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: 'Your goals, budgets and reports will no longer count it.',
    done: 'Entry deleted.',
  },
};
