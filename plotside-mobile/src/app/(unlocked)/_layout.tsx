import type { ReactElement } from 'react';
import { OrganisationLayout } from '../../components/shell/OrganisationLayout';
import { SessionLayout } from '../../components/shell/SessionLayout';
import { ScreenStack } from '../../components/ui/ScreenStack';

export const unstable_settings = { anchor: 'index' };

export default function UnlockedLayout(): ReactElement {
  return (
    <OrganisationLayout>
      <SessionLayout>
        <ScreenStack />
      </SessionLayout>
    </OrganisationLayout>
  );
}
