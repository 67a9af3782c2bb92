import { useOnline } from '../hooks/useOnline';
import EmptyState from './EmptyState';

/** Stands in for content that the server could not be asked for. */
const Unreachable = ({ onRetry }) => {
  const online = useOnline();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={online ? "Couldn't reach the server" : "You're offline"}
      message={
        online
          ? 'It may be busy, or the connection slow.'
          : 'Saved and recently viewed products still open from Home.'
      }
      action={{ title: 'Try again', onPress: onRetry }}
    />
  );
};

export default Unreachable;
