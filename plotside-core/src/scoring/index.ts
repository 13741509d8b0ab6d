export * from './walking-order.ts';
