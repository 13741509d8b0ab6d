import type { Trait } from '@plotside/core';
import type { ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { Notice } from '../ui/Notice';

export function RangeNotice({ trait, title }: { trait: Trait; title?: string }): ReactElement {
  return <Notice tone="warning" title={title} message={captureStrings.formatOutOfRange(trait)} />;
}
