import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 250;

interface SearchText {
  text: string;
  setText(text: string): void;
  /** The trimmed text once typing pauses; undefined when it is empty. */
  search: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [search, setSearch] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, search };
}
