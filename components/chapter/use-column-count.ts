import { useWindowDimensions } from 'react-native';

/** The narrowest screen, in points at normal text size, on which two cards fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns 2, or 1 when large text would break the words of a half-width card. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
