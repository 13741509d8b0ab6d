import type { ReactElement } from 'react';
import { OrganisationLayout } from '../../components/shell/OrganisationLayout';
import { ScreenStack } from '../../components/ui/ScreenStack';

export default function RemovedLayout(): ReactElement {
  return (
    <OrganisationLayout>
      <ScreenStack />
    </OrganisationLayout>
  );
}
