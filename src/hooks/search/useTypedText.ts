import { useEffect, useState } from 'react';

import { changeQuery, useSearchQuery } from '@/stores/searchStore';

const DEBOUNCE_MS = 250;

/** The search field's text. It reaches the query once typing has paused. */
export function useTypedText(): [text: string, setText: (text: string) => void] {
  const applied = useSearchQuery((query) => query.text);
  const [text, setText] = useState(applied);

  useEffect(() => {
    if (text === applied) return undefined;
    const timer = setTimeout(() => changeQuery({ text }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, applied]);

  return [text, setText];
}
