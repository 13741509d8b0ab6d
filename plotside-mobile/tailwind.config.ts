import path from 'node:path';
import nativewindPreset from 'nativewind/preset';
import { colors, radii, spacing } from '../plotside-core/src/design/tokens';

function appendPixelUnit(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

export default {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: appendPixelUnit(radii), spacing: appendPixelUnit(spacing) },
  },
};
