export const MAX_PUSH_MUTATION_COUNT = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const MAX_LINE_COUNT = 200;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
/** 100,000,000 lira, in kuruş. */
export const MAX_AMOUNT = 10_000_000_000;
/** 1,000,000 units, in thousandths. */
export const MAX_QUANTITY = 1_000_000_000;
/** For a running sum of amounts or quantities. A few of them still add up to less than 2^53. */
export const MAX_BALANCE = 1_000_000_000_000_000;
export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_RECORDING_SECONDS = 60;
export const MAX_RECORDING_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 2 * 1024 * 1024;
export const MAX_WARRANTY_MONTHS = 60;
