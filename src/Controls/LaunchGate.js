import useLaunch from '../Hooks/useLaunch';
import LaunchFailure from './LaunchFailure';
import LoadingState from './LoadingState';
import Screen from './Screen';

/** Renders `children` once the database is open. */
const LaunchGate = ({ children }) => {
  const { status, error, retryLaunch } = useLaunch();

  if (status === 'failed') {
    return <LaunchFailure error={error} onRetry={retryLaunch} />;
  }
  if (status === 'loading') {
    return (
      <Screen title="Splicebook">
        <LoadingState label="Opening your reports…" />
      </Screen>
    );
  }
  return children;
};

export default LaunchGate;
