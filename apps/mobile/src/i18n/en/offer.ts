export const offer = {
  headline: {
    percentBill: '{{percent}}% off the bill',
    percentFood: '{{percent}}% off food',
    percentDrinks: '{{percent}}% off drinks',
    buffet: '{{percent}}% off the buffet',
    freeDish: 'Free dish',
  },
  buffetDeal: 'Buffet deal',
};
