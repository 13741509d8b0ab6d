import { router } from 'expo-router';

export function openPositionCheck(trialId: string): void {
  router.navigate({ pathname: '/trials/[trialId]/position-check', params: { trialId } });
}
