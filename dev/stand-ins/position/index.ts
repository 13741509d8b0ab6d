export * from './simulated-bluetooth';
export * from './simulated-location';
export { createSimulatedPosition, type SimulatedPosition } from './simulated-position';
