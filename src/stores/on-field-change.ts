import type { StoreApi } from 'zustand/vanilla';

/** Calls `listener` whenever `field` of `store` gets another value. */
export const onFieldChange = <State, Field extends keyof State>(
  store: StoreApi<State>,
  field: Field,
  listener: (value: State[Field]) => void
): void => {
  store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
};
