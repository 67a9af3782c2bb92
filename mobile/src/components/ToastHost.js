import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radius, shadows, space, widths } from '../styles';
import Banner from './Banner';

const toastIn = (tone) =>
  function renderToast({ text1, isVisible }) {
    return (
      <View style={styles.frame}>
        {isVisible && (
          <Banner tone={tone} style={styles.toast}>
            {text1}
          </Banner>
        )}
      </View>
    );
  };

const LOOKS = { success: toastIn('good'), error: toastIn('error') };

/** Draws what `services/toast` shows. */
const ToastHost = () => {
  const { top } = useSafeAreaInsets();

  return <Toast config={LOOKS} topOffset={top + space.sm} />;
};

const styles = StyleSheet.create({
  frame: { ...widths.column, paddingHorizontal: space.side },
  toast: { borderRadius: radius.card, ...shadows.floating },
});

export default ToastHost;
