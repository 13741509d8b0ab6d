import type { ReactElement } from 'react';
import { OrganisationLayout } from '../../components/shell/OrganisationLayout';
import { ScreenStack } from '../../components/ui/ScreenStack';

export const unstable_settings = { anchor: 'recorders/index' };

export default function LockedLayout(): ReactElement {
  return (
    <OrganisationLayout>
      <ScreenStack />
    </OrganisationLayout>
  );
}
