import { useRoom } from './useRoom';

/** True when large text or a narrow screen leaves no room for things side by side. */
export function useCramped(): boolean {
  const { width, textScale } = useRoom();
  return width / textScale < 300;
}
