// Metrics of Nunito Black, in em.
const DIGIT_WIDTH_EM = 0.6;
const COLON_WIDTH_EM = 0.27;
export const DIGIT_HEIGHT_EM = 0.72;
export const LINE_HEIGHT_EM = 1.364;
/** From the top of a line to the middle of its digits. */
export const DIGIT_CENTER_EM = 0.658;

export interface Size {
  width: number;
  height: number;
}

function getCharacterWidthEm(character: string): number {
  return character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM;
}

/** The largest whole font size at which the digits and colons of `text` fit in `box`. */
export function fitFontSize(text: string, box: Size): number {
  const widthEm = Array.from(text, getCharacterWidthEm).reduce(
    (sum, width) => sum + width,
    0,
  );
  return Math.max(
    1,
    Math.floor(Math.min(box.width / widthEm, box.height / DIGIT_HEIGHT_EM)),
  );
}
