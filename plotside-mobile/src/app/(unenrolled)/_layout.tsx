import type { ReactElement } from 'react';
import { ScreenStack } from '../../components/ui/ScreenStack';

export default function UnenrolledLayout(): ReactElement {
  return <ScreenStack />;
}
