export * from './heat-scale.ts';
export * from './own-observations.ts';
export * from './plot-summary.ts';
export * from './position-dwell.ts';
export * from './progress.ts';
export * from './rounds.ts';
export * from './session.ts';
export {
  findPreviousStep,
  reconcileSession,
  restoreSession,
  resumeAfterShift,
  startSession,
} from './session-navigation.ts';
export * from './session-state.ts';
export * from './shift.ts';
export * from './walking-order.ts';
export * from './walking-route.ts';
