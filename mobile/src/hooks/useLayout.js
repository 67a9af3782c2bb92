import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles';

const ROOMY_TEXT_WIDTH = 340;
const LARGE_TEXT_SCALE = 1.25;

/** `cramped` is a narrow phone or large text: what stands side by side should then stack. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const largeText = fontScale > LARGE_TEXT_SCALE;

  return {
    width,
    tablet: width >= sizes.tablet,
    largeText,
    cramped: largeText || width / fontScale < ROOMY_TEXT_WIDTH,
  };
}
