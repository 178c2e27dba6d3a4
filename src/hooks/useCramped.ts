import { useWindowDimensions } from 'react-native';

/** True when large text or a narrow screen leaves no room for things side by side. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 300;
}
