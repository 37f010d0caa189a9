import useArchiveRelease from '../../Hooks/useArchiveRelease';
import HandOverInspection from './HandOverInspection';
import PendingEdits from './PendingEdits';

/**
 * Owns the param `archive`. Accepting moves its photos out, so it is offered
 * once: `useMergeFlow` then removes this route or sets its `pendingUpdates`.
 */
const HandOverScreen = ({ route }) => {
  const { archive, pendingUpdates } = route.params;
  const topBarProps = { title: 'Hand-over', subtitle: archive.fileName };

  useArchiveRelease(archive);

  return pendingUpdates ? (
    <PendingEdits pendingUpdates={pendingUpdates} topBarProps={topBarProps} />
  ) : (
    <HandOverInspection
      directory={archive.contentDirectory}
      topBarProps={topBarProps}
    />
  );
};

export default HandOverScreen;
