export const share = {
  action: 'Share',
  restaurant: 'Share restaurant',
  booking: 'Share booking',
  calendar: 'Add to calendar',
  failed: "That didn't open",
  table: 'Table for {{partySize}} at {{name}}',
  pending: 'Waiting for the restaurant to confirm',
  map: 'Map: {{link}}',
  inApp: 'Open in {{brand.name}}: {{link}}',
};
