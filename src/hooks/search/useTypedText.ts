import { useEffect, useState } from 'react';

import { changeQuery, useSearchQuery } from '@/stores/searchStore';

import { prepareNames } from './searchResults';

const DEBOUNCE_MS = 250;

/** The search field's text. It reaches the query once typing has paused. */
export function useTypedText(): [text: string, setText: (text: string) => void] {
  const applied = useSearchQuery((query) => query.text);
  const [text, setText] = useState(applied);

  useEffect(() => {
    if (text === applied) return undefined;
    // The pause would otherwise be idle, and is long enough for the first search's preparation.
    const timers = [setTimeout(prepareNames), setTimeout(() => changeQuery({ text }), DEBOUNCE_MS)];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [text, applied]);

  return [text, setText];
}
