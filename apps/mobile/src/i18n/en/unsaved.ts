export const unsaved = {
  title: 'Leave without saving?',
  message: 'Your changes will be lost.',
  discard: 'Discard changes',
  keep: 'Keep editing',
};
