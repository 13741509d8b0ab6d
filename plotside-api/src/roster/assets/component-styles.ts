import { colors, fontSizes, radii, shadows, spacing } from '@plotside/core/tokens';

const { brand, ink, success, warning, danger } = colors;

export const PLOT_COLORS = { recorded: success.text, unrecorded: colors.outline };

export const COMPONENT_STYLES = `
.icon {
  flex: none; width: 20px; height: 20px; fill: none;
  stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}
.icon-circle, .round-button { display: grid; flex: none; place-items: center; aspect-ratio: 1; border-radius: 50%; }
.icon-circle { width: 40px; background: ${brand.tint}; color: ${brand.fill}; }
.round-button { width: ${spacing.touch}px; background: ${colors.card}; box-shadow: ${shadows.card}; }

.surface { background: ${colors.card}; border-radius: ${radii.card}px; box-shadow: ${shadows.card}; }
.panel { padding: ${spacing.card}px; }
.panel :is(h1, h2) + p { margin-top: -12px; }
.message { display: grid; justify-items: center; gap: 8px; padding: 36px 24px; text-align: center; }
.message .icon-circle { width: 56px; margin-bottom: 4px; }
.message p { max-width: 44ch; }
.message .button { margin-top: 12px; }

.success { background: ${success.background}; color: ${success.text}; }
.warning { background: ${warning.background}; color: ${warning.text}; }
.neutral { background: ${colors.divider}; color: ${ink.secondary}; }
.notice { display: flex; gap: 10px; padding: 12px ${spacing.card}px; border-radius: ${radii.input}px; }
.notice .icon { margin-top: 1px; }
.notice div { color: ${ink.primary}; }
.notice strong { font-weight: 700; }
.tag {
  display: inline-block; padding: 3px 10px; border-radius: ${radii.chip}px;
  font-size: ${fontSizes.footnote / 16}rem; font-weight: 500;
}

.group-title { margin: 4px 4px 8px; color: ${ink.secondary}; font-size: ${fontSizes.footnote / 16}rem; font-weight: 500; }
.rows { overflow: hidden; }
.rows > li + li, .facts > div + div { border-top: 1px solid ${colors.divider}; }
.row { display: flex; align-items: center; gap: 12px; padding: 12px ${spacing.card}px; outline-offset: -3px; }
.row > .icon { color: ${ink.tertiary}; }
.row-body { display: flex; flex: 1; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 6px 12px; }
a.row:hover, .round-button:hover { background: ${colors.input}; }
a.row:active, .round-button:active, a.surface:active, a.row[aria-current] { background: ${brand.tint}; }
a.row[aria-current] strong { color: ${brand.pressed}; font-weight: 700; }
a.surface:hover { box-shadow: ${shadows.floating}; }
.facts { margin-block: -10px; }
.facts > div { display: grid; grid-template-columns: minmax(7.5em, 1fr) 3fr; align-items: baseline; gap: 12px; padding-block: 10px; }
.facts dt { color: ${ink.secondary}; }

.field, .inline-form { display: grid; gap: 6px 12px; }
.field label { font-size: ${fontSizes.footnote / 16}rem; font-weight: 500; color: ${ink.secondary}; }
.field input, .secret {
  min-height: ${spacing.touch}px; padding: 10px 14px; border: 1px solid ${colors.outline};
  border-radius: ${radii.input}px; background: ${colors.input}; color: inherit;
  font: inherit; font-size: ${fontSizes.headline / 16}rem; outline-offset: -1px;
}
.field input:focus { background: ${colors.card}; }
.field [aria-invalid='true'] { border-color: ${danger.text}; outline-color: ${danger.text}; }
.field [role='alert'] { color: ${danger.text}; font-weight: 500; }
.field .device-code, .device-code { font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; }
.secret { font-weight: 500; font-variant-ligatures: none; word-break: break-all; -webkit-user-select: all; user-select: all; }
.inline-form .field { display: contents; }
.inline-form .button { margin-top: 6px; }

.actions { display: flex; flex-wrap: wrap; gap: 12px; }
.actions > * { flex-grow: 1; }
.button {
  display: inline-grid; place-items: center; min-height: ${spacing.touch}px; padding: 8px 24px;
  border: 1px solid transparent; border-radius: ${radii.button}px;
  font: inherit; font-weight: 500; text-align: center; cursor: pointer;
}
.button:hover { filter: brightness(0.96); }
.button:active { filter: brightness(0.88); }
.primary { background: ${brand.fill}; color: ${ink.inverse}; }
.secondary { background: ${brand.tint}; color: ${brand.pressed}; }
.danger { background: ${danger.background}; color: ${danger.text}; }
.destructive { background: ${danger.text}; color: ${ink.inverse}; }

progress { appearance: none; display: block; width: 100%; height: 6px; border: 0; border-radius: 3px; overflow: hidden; background: ${colors.divider}; }
progress::-webkit-progress-bar { background: ${colors.divider}; }
progress::-webkit-progress-value { background: ${PLOT_COLORS.recorded}; }
progress::-moz-progress-bar { background: ${PLOT_COLORS.recorded}; }
.trial-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(240px, 1fr)); gap: ${spacing.card}px; }
.trial-columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); align-items: start; gap: ${spacing.page}px; }
.trial-card { height: 100%; padding: ${spacing.card}px; gap: 12px; }
.trial-card .row-body { flex: none; margin-top: auto; }
.layout-picture { width: 100%; height: min(380px, 72vw); padding: 14px; object-fit: contain; border-radius: ${radii.input}px; background: ${colors.input}; }
.trial-card .layout-picture { height: 160px; }
.legend { display: flex; flex-wrap: wrap; gap: 4px 16px; font-size: ${fontSizes.footnote / 16}rem; color: ${ink.secondary}; }
.legend [class]::before { content: ''; display: inline-block; width: 10px; height: 10px; margin-right: 6px; border-radius: 3px; }
.legend .recorded::before { background: ${PLOT_COLORS.recorded}; }
.legend .unrecorded::before { background: ${PLOT_COLORS.unrecorded}; }
.pagination { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 12px; color: ${ink.secondary}; }

@media (width >= 600px) {
  .panel { padding: 24px; }
  .row { padding-inline: 24px; }
  .actions > * { flex-grow: 0; }
  .inline-form { grid-template-columns: 1fr auto; }
  .inline-form :is(label, small) { grid-column: 1 / -1; }
  .inline-form .button { grid-area: 2 / 2; margin-top: 0; }
  form.stack .field { max-width: 420px; }
}
`;
