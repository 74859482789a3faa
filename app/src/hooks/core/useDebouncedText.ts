import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Follows `text` once the typing pauses. An emptied field applies at once. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? text : debouncedText;
}
