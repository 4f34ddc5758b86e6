export const MAX_STARS = 5;
export const STARS = [1, 2, 3, 4, 5] as const;
export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 1000;

export const REPORT_REASONS = ['spam', 'abusive', 'fake', 'private', 'irrelevant'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
