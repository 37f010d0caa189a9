import { useCallback } from 'react';
import Button from '../../Controls/Button';
import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import useControllers from '../../Hooks/useControllers';
import useFocusedLoad from '../../Hooks/useFocusedLoad';
import useZipOpening from '../../Hooks/useZipOpening';
import HandOverForm from './HandOverForm';

// Inspection reads whole files, so it is repeated on focus but not on a commit.
const selectConstantRevision = () => 0;

const HandOverInspection = ({ directory, topBarProps }) => {
  const { handOvers } = useControllers();
  const { pickZip } = useZipOpening();
  const { outcome } = useFocusedLoad(
    useCallback(
      () => handOvers.inspectHandOver(directory),
      [handOvers, directory],
    ),
    selectConstantRevision,
  );

  if (outcome.data) {
    return (
      <HandOverForm
        handOver={outcome.data}
        directory={directory}
        topBarProps={topBarProps}
      />
    );
  }
  return (
    <Screen {...topBarProps}>
      {outcome.error ? (
        <ErrorState error={outcome.error}>
          <Button
            label="Choose another file"
            variant="outlined"
            onPress={() => pickZip({ replacesScreen: true })}
          />
        </ErrorState>
      ) : (
        <LoadingState label="Checking the hand-over…" />
      )}
    </Screen>
  );
};

export default HandOverInspection;
