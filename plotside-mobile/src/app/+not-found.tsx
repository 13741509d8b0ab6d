import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { GROUP_HOME_PATHS, useRouteGroup } from '../hooks/useRouteGroup';

export default function NotFoundRoute(): ReactElement {
  return <Redirect href={GROUP_HOME_PATHS[useRouteGroup()]} />;
}
