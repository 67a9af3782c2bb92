export const QUERY_MIN_LENGTH = 2;
export const QUERY_MAX_LENGTH = 100;
