import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for life that runs the latest one given, so that what it is handed to need not redraw. */
export function useLatest<Input extends unknown[], Result>(
  handler: (...input: Input) => Result,
): (...input: Input) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...input) => latest.current(...input), []);
}
