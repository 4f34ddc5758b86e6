export const offer = {
  headline: {
    percentBill: '{{percent}}% off the bill',
    percentFood: '{{percent}}% off food',
    percentDrinks: '{{percent}}% off drinks',
    buffet: '{{percent}}% off the buffet',
    freeDish: 'Free dish',
  },
  instead: 'or {{offer}}',
  buffetDeal: 'Buffet deal',
  today: "Today's offers",
  noStacking: "Discounts don't stack. A bill gets the largest that applies.",
  festival: 'Festival',
  days: { all: 'Every day', run: '{{first}} to {{last}}', only: '{{days}} only' },
  dates: {
    until: 'Until {{last}}',
    lastDay: 'Ends today',
    ahead: '{{first}} to {{last}}',
    one: 'On {{last}}',
  },
  how: {
    inApp: 'Pay in the app',
    anyPayment: 'Pay any way',
    atTable: 'Given at the table',
    unavailable: 'Not available for now',
  },
  choice: {
    title: 'Offer (optional)',
    automatic: 'Applies by itself',
    dropped: "Your offer doesn't run on this date",
    droppedHint: 'Choose another offer or date, or book without it.',
    failed: "We couldn't load the offers",
    retry: 'Load offers',
  },
  kept: {
    diner: {
      inApp: 'Pay your bill in the app to get it',
      anyPayment: 'Pay in the app, or show this when you ask for the bill',
      atTable: 'Show this at the table',
      unavailable: 'Not available for now',
    },
    staff: {
      inApp: 'Bill the full amount. The app gives the discount',
      anyPayment: 'Take it off the bill, unless they pay in the app',
      atTable: 'Give it at the table',
      unavailable: 'Bill the full amount. The offer needs payment in the app, which is off',
    },
  },
};
