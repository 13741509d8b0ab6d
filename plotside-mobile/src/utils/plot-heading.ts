import type { FontSize } from '../constants/typography';

/** The longest title that each size shows in full on a 360 dp screen. */
const TITLE_SIZES = [
  { maxLength: 14, size: 'display' },
  { maxLength: 36, size: 'title' },
  { maxLength: 56, size: 'headline' },
] as const;

/** A header title that names plots, as large as its length allows. */
export function createPlotHeading(title: string): { title: string; titleSize: FontSize } {
  const titleSize = TITLE_SIZES.find(({ maxLength }) => title.length <= maxLength)?.size;
  return { title, titleSize: titleSize ?? 'footnote' };
}
