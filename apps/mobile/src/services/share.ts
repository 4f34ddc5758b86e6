/** Offers text to the person's other apps. Closing the sheet without sharing is not a failure. */
export type ShareText = (text: string) => Promise<void>;
