import { useRoute } from 'expo-router/react-navigation';

/**
 * The current route's parameters. `useLocalSearchParams` percent-decodes them a second time, which
 * turns the trial id `N%41` into `NA`.
 */
export function useRouteParams<Params extends Record<string, string | undefined>>(): Params {
  return (useRoute().params ?? {}) as Params;
}
