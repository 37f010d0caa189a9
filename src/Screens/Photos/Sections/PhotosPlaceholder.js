import EmptyState from '../../../Controls/EmptyState';
import ErrorState from '../../../Controls/ErrorState';
import LoadingState from '../../../Controls/LoadingState';

/** The error, loading or empty state for a result of `usePhotoList`. */
const PhotosPlaceholder = ({ photos, error, reload }) => {
  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  return photos === undefined ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon="image-multiple-outline"
      title="No photos yet"
      hint="Open a row with a photo column, and take one."
    />
  );
};

export default PhotosPlaceholder;
