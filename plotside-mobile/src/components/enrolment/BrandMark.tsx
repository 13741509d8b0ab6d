import { BRAND_MARK } from '@plotside/core/tokens';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export function BrandMark({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      {BRAND_MARK.paths.map((path) => (
        <Path key={path.d} {...path} fill={color} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
