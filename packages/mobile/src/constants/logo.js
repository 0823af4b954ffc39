/** The gate, drawn as a stroke with round caps in a 64 × 64 box. */
export const LOGO_PATH = 'M9 10v44M55 18v36M9 23h46M9 35h46M9 47h46M9 23l46 24';
export const LOGO_STROKE_WIDTH = 4.5;
