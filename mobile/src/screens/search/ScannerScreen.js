import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import Unreachable from '../../components/Unreachable';
import { useBarcodeLookUp } from '../../hooks/useBarcodeLookUp';
import { useCamera } from '../../hooks/useCamera';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { searchByName } from '../../navigation/searchByName';
import { openSystemSettings } from '../../services/links';
import { showError } from '../../services/toast';
import Viewfinder from './Viewfinder';

const handleOpenSettings = async () => {
  if (!(await openSystemSettings())) {
    showError("Allow the camera in your browser's settings for this site, then reload.");
  }
};

const ScannerScreen = ({ navigation }) => {
  const camera = useCamera();
  const scan = useBarcodeLookUp(useOpenProduct({ replace: true }));

  const search = searchByName(navigation, scan.name ?? '');

  const cameraProblems = {
    denied: {
      title: 'Camera access is off',
      message: 'Scanning needs the camera to read a barcode. No picture is kept or sent.',
      action: { title: 'Open settings', onPress: handleOpenSettings },
    },
    broken: {
      title: "Couldn't start the scanner",
      message: 'Close any other app that is using the camera, and check your connection.',
      action: { title: 'Try again', onPress: camera.retry },
    },
  };

  const renderObstacle = () => {
    if (camera.status === 'starting') return <Spinner label="Starting the camera" />;
    if (camera.status !== 'ready') {
      return (
        <EmptyState icon="camera-outline" {...cameraProblems[camera.status]}>
          <Button variant="plain" {...search} />
        </EmptyState>
      );
    }
    if (scan.status === 'failed') return <Unreachable onRetry={scan.retry} />;
    if (scan.status !== 'unknown') return null;
    return (
      <EmptyState
        icon="barcode-outline"
        title="Product not found"
        message={
          scan.name
            ? `This barcode is for ${scan.name}. Its name may find it.`
            : "We don't know this barcode yet. The product's name may find it."
        }
        action={search}
      >
        <Button title="Scan again" variant="plain" onPress={scan.scanAgain} />
      </EmptyState>
    );
  };
  const obstacle = renderObstacle();

  return (
    <Screen title="Scan a barcode" onBack={navigation.goBack} scroll={obstacle !== null}>
      {obstacle ?? (
        <Viewfinder status={scan.status} onRead={scan.handleRead} onError={camera.handleError} />
      )}
    </Screen>
  );
};

export default ScannerScreen;
