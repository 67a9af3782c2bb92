import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles';

const ROOMY_TEXT_WIDTH = 340;
const LARGE_TEXT_SCALE = 1.25;

/**
 * `cramped` is a small phone or large text: what stands side by side should then stack. `narrow` is
 * the first without the second.
 */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const largeText = fontScale > LARGE_TEXT_SCALE;
  const narrow = !largeText && width / fontScale < ROOMY_TEXT_WIDTH;

  return {
    width,
    fontScale,
    tablet: width >= sizes.tablet,
    largeText,
    narrow,
    cramped: largeText || narrow,
  };
}
