import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, radius, space } from '../../styles';

const BARCODES = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

const HINTS = {
  scanning: 'Hold the barcode inside the frame',
  misread: "Couldn't read barcode, try again",
  looking: 'Finding the product…',
};

const Viewfinder = ({ status, onRead, onError }) => (
  <View style={styles.view}>
    <CameraView
      facing="back"
      barcodeScannerSettings={BARCODES}
      onBarcodeScanned={onRead}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
    <View style={styles.frame} />
    <View role="status" aria-live="polite" style={styles.hint}>
      <AppText strong color={colors.onDark} style={styles.hintText}>
        {HINTS[status]}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.side,
    overflow: 'hidden',
    backgroundColor: colors.bar,
  },
  frame: {
    width: 280,
    height: 170,
    borderRadius: radius.bar,
    borderWidth: 3,
    borderColor: colors.onDark,
    boxShadow: `0 0 0 2000px ${colors.scrim}`,
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.bar,
    backgroundColor: colors.bar,
  },
  hintText: { textAlign: 'center' },
});

export default Viewfinder;
