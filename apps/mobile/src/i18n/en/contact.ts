export const email = {
  row: 'E-mail',
  rowHint: 'Get receipts and tickets in your inbox',
  title: 'Your e-mail',
  addTitle: 'Add your e-mail',
  hint: "For receipts and tickets, and for signing in when a text doesn't arrive.",
  label: 'E-mail address',
  newLabel: 'New e-mail address',
  fieldHint: "We'll send a code to check that it's yours.",
  verified: 'Verified',
  remove: 'Remove e-mail',
  removeTitle: 'Remove your e-mail?',
  removeHint: 'Receipts and tickets stay in the app, and sign-in codes will come only by text.',
  keep: 'Keep it',
};

export const notifications = {
  title: 'Notifications',
  rowHint: 'Choose what we tell you',
  openSettings: 'Open settings',
  byPush: 'On your phone',
  byMail: 'By e-mail',
  forStaff: 'At your restaurant',
  always: 'We always tell you about a refund, or a change to an event that you have tickets for.',
  topics: {
    bookings: { title: 'Booking updates', detail: 'When a table is confirmed or changes' },
    reminders: { title: 'Reminders', detail: 'A few hours before your table' },
    payments: { title: 'Payments', detail: 'When a bill is paid or a ticket is ready' },
    reviewReplies: { title: 'Replies', detail: 'When a restaurant answers your review' },
    mailedReceipts: { title: 'Receipts and tickets', detail: 'A copy to keep, with any QR code' },
    partnerBookings: { title: 'Table requests', detail: 'When a guest books or cancels' },
    partnerPayments: { title: 'Bills paid', detail: 'When a guest pays in the app' },
  },
};
