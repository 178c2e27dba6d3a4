import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The text as it was when typing last paused. */
export function useDebouncedText(text: string): string {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}
