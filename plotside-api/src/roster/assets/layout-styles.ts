import { colors, fontSizes, radii, shadows, spacing } from '@plotside/core/tokens';

const { brand, ink } = colors;
const TAB_BAR_HEIGHT_PX = 62;
const SIDEBAR_WIDTH_PX = 264;

export const LAYOUT_STYLES = `
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { scroll-padding: 96px 0; -webkit-text-size-adjust: 100%; }
body {
  background: ${colors.page}; color: ${ink.primary}; overflow-wrap: anywhere;
  font: ${fontSizes.body / 16}rem/1.45 'Google Sans', system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
}
h1 { font-size: ${fontSizes.heading / 16}rem; line-height: 1.2; }
h2 { font-size: ${fontSizes.headline / 16}rem; line-height: 1.3; }
p { color: ${ink.secondary}; }
a { color: inherit; text-decoration: none; }
ul { padding: 0; list-style: none; }
strong { display: block; font-weight: 500; }
small { display: block; font-size: ${fontSizes.footnote / 16}rem; color: ${ink.tertiary}; }
:focus-visible { outline: 2px solid ${brand.fill}; outline-offset: 2px; }

.stack { display: flex; flex-direction: column; gap: ${spacing.card}px; }
.plain { max-width: 440px; min-height: 90svh; margin: auto; padding: ${spacing.page}px; justify-content: center; }
.plain .brand { align-self: center; margin-bottom: 8px; font-size: ${fontSizes.display / 16}rem; }
.page { padding: 8px ${spacing.page}px ${TAB_BAR_HEIGHT_PX + 32}px; gap: ${spacing.page}px; }
.page-heading { display: flex; align-items: center; gap: 12px; }
.page-heading p { margin-top: 4px; }

.masthead { display: flex; justify-content: space-between; gap: 12px; padding: 12px ${spacing.page}px; }
.masthead small { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.brand, .account { display: flex; align-items: center; gap: 12px; min-height: ${spacing.touch}px; }
.brand { font-size: ${fontSizes.title / 16}rem; line-height: 1.25; }
.brand strong { font-weight: 700; }
.brand svg { flex: none; width: 1.6em; }
.account { flex: none; padding: 4px; border-radius: ${radii.button}px; }
.masthead nav { display: flex; color: ${ink.secondary}; font-weight: 500; }
.masthead nav a { display: flex; align-items: center; }
.masthead nav a:active, .account:active { background: ${colors.divider}; }
.masthead nav [aria-current] { color: ${brand.pressed}; font-weight: 700; }

@media (width < 860px) {
  .masthead nav {
    position: fixed; inset: auto 0 0; z-index: 1; min-height: ${TAB_BAR_HEIGHT_PX}px;
    background: ${colors.card}; box-shadow: ${shadows.floating};
  }
  .masthead nav a {
    flex: 1; flex-direction: column; justify-content: center; gap: 2px;
    font-size: ${fontSizes.caption / 16}rem; text-align: center;
  }
  .masthead nav .icon { box-sizing: content-box; padding: 4px 16px; border-radius: ${radii.button}px; }
  .masthead nav [aria-current] .icon { background: ${brand.tint}; }
  .account-text { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
}

@media (width >= 860px) {
  h1 { font-size: ${fontSizes.display / 16}rem; }
  .plain h1 { font-size: ${fontSizes.heading / 16}rem; }
  .masthead {
    position: fixed; inset: 0 auto 0 0; width: ${SIDEBAR_WIDTH_PX}px; overflow-y: auto;
    flex-direction: column; gap: 28px; padding: 32px 16px 20px;
    background: ${colors.card}; border-right: 1px solid ${colors.divider};
  }
  .masthead .brand { padding: 0 10px; }
  .masthead nav { flex: 1; flex-direction: column; gap: 4px; }
  .masthead nav a { gap: 14px; min-height: ${spacing.touch}px; padding: 0 14px; border-radius: ${radii.input}px; }
  .masthead nav a:hover, .account:hover { background: ${colors.input}; }
  .masthead nav a[aria-current] { background: ${brand.tint}; }
  .page {
    max-width: 880px; padding: 40px 40px 64px;
    margin-left: max(${SIDEBAR_WIDTH_PX}px, (100% + ${SIDEBAR_WIDTH_PX}px - 880px) / 2);
  }
}
`;
