import type { FontSize } from '../constants/typography';

const MAX_DISPLAY_LENGTH = 14;
const MAX_TITLE_LENGTH = 36;

/** A header title that names plots, as large as its length allows. */
export function createPlotHeading(title: string): { title: string; titleSize: FontSize } {
  if (title.length <= MAX_DISPLAY_LENGTH) return { title, titleSize: 'display' };
  return { title, titleSize: title.length <= MAX_TITLE_LENGTH ? 'title' : 'headline' };
}
