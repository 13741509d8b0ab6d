import { router } from 'expo-router';

export function openProgress(trialId: string): void {
  router.navigate({ pathname: '/trials/[trialId]/progress', params: { trialId } });
}
