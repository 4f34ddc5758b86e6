/** First on Mumbai's Home by either sort, so that the test staff can confirm a newcomer's booking. */
export const FLAGSHIP_NAME = 'Gulmohar Aangan';

/** The other restaurant where the test staff work. */
export const SISTER_NAME = 'Kokum & Tide';
