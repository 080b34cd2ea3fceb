export const WORKING_DAY_MINUTES = 8 * 60;
