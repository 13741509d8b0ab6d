import { useStore } from 'zustand';
import { useAppServices } from './useServices';

export const GROUP_HOME_PATHS = {
  unenrolled: '/enrol',
  removed: '/removed',
  locked: '/recorders',
  unlocked: '/',
} as const;

/** Returns the only route group that the device's and the session's state admit. */
export function useRouteGroup(): keyof typeof GROUP_HOME_PATHS {
  const { accessStore, enrolment } = useAppServices();
  const access = useStore(accessStore);
  const isEnrolling = useStore(enrolment.store, (state) => state.status !== 'idle');
  return access.organisation && !isEnrolling ? access.level : 'unenrolled';
}
