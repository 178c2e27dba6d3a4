import { useRoom } from './useRoom';

/** True when large text or a narrow screen leaves no room for things side by side. */
export function useCramped(): boolean {
  const { width, textScale } = useRoom();
  return width / textScale < 300;
}

/** True when zoom or large text leaves so few lines that the bars at the top and foot must give up some room. */
export function useLowWindow(): boolean {
  const { height, textScale } = useRoom();
  return height / textScale < 480;
}
