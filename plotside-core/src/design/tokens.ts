/** Design tokens for Tailwind, the Paper theme, the map style and the roster pages. */

export const colors = {
  brand: { fill: '#2563EB', pressed: '#1D4ED8', tint: '#EFF6FF' },
  page: '#F7F8FA',
  card: '#FFFFFF',
  input: '#F4F6F8',
  divider: '#ECEFF3',
  outline: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.45)',
  ink: { primary: '#0F172A', secondary: '#475569', tertiary: '#617088', inverse: '#FFFFFF' },
  success: { fill: '#16A34A', text: '#15803D', background: '#DCFCE7' },
  warning: { fill: '#F59E0B', text: '#B45309', background: '#FEF3C7' },
  danger: { fill: '#EF4444', text: '#B91C1C', background: '#FEE2E2' },
} as const;

/** Viridis, from low to high. Its lightness falls steadily, so it reads without colour vision. */
export const heatRamp = [
  '#FDE725',
  '#ADDC30',
  '#5EC962',
  '#28AE80',
  '#21918C',
  '#2C728E',
  '#3B528B',
  '#472D7B',
  '#440154',
] as const;

export const fontSizes = {
  caption: 12,
  footnote: 13,
  body: 15,
  headline: 17,
  title: 19,
  heading: 22,
  display: 30,
  hero: 34,
} as const;

export const radii = { chip: 10, input: 12, button: 14, card: 16, sheet: 20 } as const;

export const spacing = {
  page: 20,
  card: 16,
  /** Minimum size of a touch target. */
  touch: 48,
  /** Minimum size of a scoring key, which is pressed in gloves. */
  key: 56,
} as const;

/** CSS `box-shadow` values, which React Native's `boxShadow` style also takes. */
export const shadows = {
  card: '0 2px 12px rgba(15, 23, 42, 0.04)',
  floating: '0 4px 24px rgba(15, 23, 42, 0.08)',
} as const;

/** The logo: three plots, with the recorder in the middle one. Fill it by the even-odd rule. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  paths: [
    {
      d: 'M4 9h6a3 3 0 0 1 3 3v24a3 3 0 0 1-3 3H4a3 3 0 0 1-3-3V12a3 3 0 0 1 3-3zm34 0h6a3 3 0 0 1 3 3v24a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3V12a3 3 0 0 1 3-3z',
      opacity: 0.5,
    },
    {
      d: 'M20 2h8a4 4 0 0 1 4 4v36a4 4 0 0 1-4 4h-8a4 4 0 0 1-4-4V6a4 4 0 0 1 4-4zm4 27a4.5 4.5 0 1 0 0 9a4.5 4.5 0 0 0 0-9z',
      opacity: 1,
    },
  ],
} as const;
