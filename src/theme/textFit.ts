import {countCodePoints} from 'domain/text';

/** The font size at which `text` is about as wide as `fittingLength` characters at `fontSize`. */
export function shrinkForLength(
  text: string,
  fontSize: number,
  fittingLength: number,
): number {
  return fontSize * Math.min(1, fittingLength / countCodePoints(text));
}
