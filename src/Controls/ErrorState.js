import { describeError } from '../Utils/ErrorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

/** `children` are further buttons, below "Try again". */
const ErrorState = ({ error, onRetry, children }) => {
  const { title, message } = describeError(error);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      hint={message}
    >
      {onRetry ? (
        <Button label="Try again" icon="refresh" onPress={() => onRetry()} />
      ) : null}
      {children}
    </EmptyState>
  );
};

export default ErrorState;
