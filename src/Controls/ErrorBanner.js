import { describeError } from '../Utils/ErrorMessages';
import Banner from './Banner';

/** The inline form of ErrorState, for a section that failed to load. */
const ErrorBanner = ({ error, onRetry }) => (
  <Banner
    tone="danger"
    {...describeError(error)}
    action={{ label: 'Try again', onPress: () => onRetry() }}
  />
);

export default ErrorBanner;
