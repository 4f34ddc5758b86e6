export const paymentHistory = {
  title: 'Payments',
  rowDetail: 'Receipts and refunds',
  guestHint: 'Sign in to see your receipts and refunds.',
  none: 'No payments yet',
  noneHint: 'Pay a bill in the app and its receipt is kept here.',
  find: 'Find a restaurant',
  status: {
    created: 'In progress',
    paid: 'Paid',
    failed: 'Failed',
    left: 'Not paid',
    refunded: 'Refunded',
  },
  saved: 'You saved {{amount}}',
};
