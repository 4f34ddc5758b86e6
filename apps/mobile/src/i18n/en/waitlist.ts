export const waitlist = {
  join: 'Book it for me if seats free up',
  signInFirst: 'Sign in to join the waitlist',
  offer:
    "There's no room just now. We'll keep trying until an hour before, and tell you either way.",
  title: 'Waiting for seats',
  hint: 'We book for you if seats free up, until an hour before.',
  booked: 'Booked',
  first: 'First in line',
  place: 'No. {{place}} in line',
  leave: {
    action: 'Leave',
    spoken: 'Leave the waitlist: {{table}}',
    title: 'Leave the waitlist?',
    message: '{{table}}. You will lose your place in line.',
    confirm: 'Yes, leave it',
    keep: 'Keep waiting',
    tooLate: 'That wait was already over',
    tooLateHint: 'If seats had freed up, your booking is below, and you can cancel it.',
  },
};
