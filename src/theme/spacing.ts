/** The width of `px-4`, for layouts that are computed in code. */
export const SCREEN_MARGIN = 16;
