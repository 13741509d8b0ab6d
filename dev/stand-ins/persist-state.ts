import type { StoreApi } from 'zustand/vanilla';

/** Keeps the fields `keys` of `store` across a reload, which restarts the app but not the phone. */
export function persistState<State>(
  name: string,
  store: StoreApi<State>,
  keys: (keyof State & string)[],
): void {
  store.setState(JSON.parse(localStorage.getItem(name) ?? '{}'));
  store.subscribe((state, previousState) => {
    if (keys.every((key) => state[key] === previousState[key])) return;
    localStorage.setItem(name, JSON.stringify(state, keys));
  });
}
