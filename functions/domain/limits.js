export const MAX_LINE_COUNT = 500;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_QUANTITY = 1_000_000_000;
export const MAX_QUANTITY_DECIMALS = 3;
export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MAX_ROW_BYTES = 200_000;
export const MAX_PAYMENT_TERMS_DAYS = 60;
