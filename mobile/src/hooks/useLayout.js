import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles';

const ROOMY_TEXT_WIDTH = 340;

/** `cramped` is a narrow phone or large text: what stands side by side should then stack. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();

  return { tablet: width >= sizes.tablet, cramped: width / fontScale < ROOMY_TEXT_WIDTH, width };
}
