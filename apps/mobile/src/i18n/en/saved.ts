export const saved = {
  title: 'Saved restaurants',
  rowDetail: 'Places you love, or want to try',
  save: 'Save restaurant',
  remove: 'Remove from saved',
  notSaved: "We couldn't save it",
  notRemoved: "We couldn't remove it",
  guestHint: 'Keep the places you love, or want to try, in one list.',
  none: 'Nothing saved yet',
  noneHint: "Tap the heart on a restaurant's page to keep it here.",
  find: 'Find a restaurant',
};
