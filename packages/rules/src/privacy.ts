export const FORMER_USER = 'Former user';

/** Long enough for late money to go back, and for support to finish with the person. */
export const ERASE_AFTER_DAYS = 7;
/** What the person is promised. */
export const ERASE_WITHIN_DAYS = 30;

/** How long after a visit the name and number that staff typed for a guest are kept. */
export const FORGET_GUESTS_AFTER_DAYS = 90;
