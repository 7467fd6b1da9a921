import { normalizeText } from '@marsa/domain/input';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** `text` follows every key; `search` is the trimmed text after a pause, or undefined when empty. */
export function useSearch() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState();
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSearch(normalizeText(text) || undefined),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
  return { text, setText, search };
}
