/** A second tap within this time is part of a double tap. */
export const DOUBLE_TAP_MS = 400;
