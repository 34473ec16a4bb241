import { useNavigation } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;

interface Focusable {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

function heldWhileBlurred<State>(
  store: ReadableStore<State>,
  screen: Focusable,
): { subscribe(onChange: () => void): () => void; state(): State } {
  let state = store.getState();
  return {
    subscribe(onChange) {
      const stops = [store.subscribe(onChange), screen.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop());
    },
    state() {
      if (screen.isFocused()) state = store.getState();
      return state;
    },
  };
}

/** Reads a store, but holds the last value while the screen is not showing, so that it does no work there. */
export function useWhileFocused<State, Value>(
  store: ReadableStore<State>,
  select: (state: State) => Value,
): Value {
  const navigation = useNavigation();
  const held = useMemo(() => heldWhileBlurred(store, navigation), [store, navigation]);
  return useSyncExternalStore(held.subscribe, () => select(held.state()));
}
