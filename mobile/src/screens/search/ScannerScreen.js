import Screen from '../../components/Screen';

const ScannerScreen = () => <Screen title="Scanner" />;

export default ScannerScreen;
