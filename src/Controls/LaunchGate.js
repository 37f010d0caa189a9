import useLaunch from '../Hooks/useLaunch';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import Screen from './Screen';

/** Renders `children` once the database is open. */
const LaunchGate = ({ children }) => {
  const { status, error, retryLaunch } = useLaunch();

  if (status === 'failed') {
    return (
      <Screen title="Splicebook" subtitle="Can’t open your reports">
        <ErrorState error={error} onRetry={retryLaunch} />
      </Screen>
    );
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
