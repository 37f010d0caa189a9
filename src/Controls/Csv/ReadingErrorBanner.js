import { describeError } from '../../Utils/ErrorMessages';
import Banner from '../Banner';

/** Explains why a CSV cannot be read, and offers Latin-1 where that can help. */
const ReadingErrorBanner = ({ error, onChangeOptions }) => {
  const latin1Action = {
    label: 'Read as Latin-1',
    onPress: () => onChangeOptions({ encoding: 'latin1' }),
  };

  return (
    <Banner
      tone="danger"
      action={error.kind === 'csvNotUtf8' ? latin1Action : undefined}
      {...describeError(error)}
    />
  );
};

export default ReadingErrorBanner;
