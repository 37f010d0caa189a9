import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import Screen from './Screen';

/** A Screen whose data is loading or, with `error`, has failed to load. */
const LoadingScreen = ({ error, onRetry, ...topBarProps }) => (
  <Screen {...topBarProps}>
    {error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />}
  </Screen>
);

export default LoadingScreen;
