import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { COMPONENT_STYLES } from './component-styles.ts';
import { LAYOUT_STYLES } from './layout-styles.ts';

const FONT_WEIGHTS = [400, 500, 700];

export function resolveFontPath(relativePath: string): string {
  return createRequire(import.meta.url).resolve(`@fontsource/google-sans/${relativePath}`);
}

const FONT_STYLES = FONT_WEIGHTS.map((weight) =>
  readFileSync(resolveFontPath(`${weight}.css`), 'utf8'),
).join('');

/** The font files that the stylesheet refers to, one for each weight, script and format. */
export const FONT_FILE_NAMES: ReadonlySet<string> = new Set(
  FONT_STYLES.match(/(?<=\.\/files\/)[^)]+/g),
);

export const STYLESHEET: string = FONT_STYLES + LAYOUT_STYLES + COMPONENT_STYLES;
/** Changes with the content, so browsers can cache it. */
export const STYLESHEET_NAME = `roster-${hash('sha256', STYLESHEET).slice(0, 12)}.css`;
export const ICON_NAME = 'icon.svg';
