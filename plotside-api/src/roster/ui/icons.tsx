import { BRAND_MARK, colors } from '@plotside/core/tokens';
import type { IconNode } from 'lucide';
import { h, type VNode } from 'preact';

export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function LineIcon({ icon }: { icon: IconNode }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      {icon.map(([tag, attributes]) => h(tag, attributes))}
    </svg>
  );
}

export function IconCircle({ icon }: { icon: IconNode }): VNode {
  return (
    <span class="icon-circle">
      <LineIcon icon={icon} />
    </span>
  );
}

export function BrandMark(): VNode {
  return (
    <svg
      xmlns={SVG_NAMESPACE}
      viewBox={BRAND_MARK.viewBox}
      fill={colors.brand.fill}
      fill-rule="evenodd"
      aria-hidden="true"
    >
      {BRAND_MARK.paths.map((attributes) => (
        <path {...attributes} />
      ))}
    </svg>
  );
}
