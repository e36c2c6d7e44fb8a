// What to draw on or around a colour that is data, such as a code's or a marker style's.
import { palette } from './theme';

/** As WCAG defines it: 0 for black, 1 for white. */
function luminanceOf(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Without a light edge, such a colour is lost on a card or on imagery of forest. */
export function isDark(color: string): boolean {
  return luminanceOf(color) < 0.235;
}

/** Whichever of light and dark lettering has the more contrast on it. */
export function inkOn(color: string): string {
  return luminanceOf(color) < 0.19 ? palette.text : palette.bar;
}
