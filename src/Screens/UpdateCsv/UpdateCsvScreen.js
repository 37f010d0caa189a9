import { useMemo, useRef } from 'react';
import Button from '../../Controls/Button';
import ButtonRow from '../../Controls/ButtonRow';
import PreviewSection from '../../Controls/Csv/PreviewSection';
import ReadingErrorBanner from '../../Controls/Csv/ReadingErrorBanner';
import ErrorState from '../../Controls/ErrorState';
import FormScrollView from '../../Controls/FormScrollView';
import KeyColumnsField from '../../Controls/KeyColumnsField';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import useCsvSources from '../../Hooks/useCsvSources';
import useCsvUpdate from '../../Hooks/useCsvUpdate';
import useMergeFlow from '../../Hooks/useMergeFlow';
import useTable from '../../Hooks/useTable';
import ColumnNotes from './Sections/ColumnNotes';
import useUpdateDraft from './useUpdateDraft';

/**
 * The params are `{ reportId, tableId, file }`. A hand-over's edited CSV also
 * has `handOver`, for `previewUpdate`, and `pendingUpdates`.
 */
const UpdateCsvScreen = ({ navigation, route }) => {
  const { reportId, tableId, file, handOver, pendingUpdates } = route.params;
  const { table } = useTable({ reportId, tableId });
  const startUpdate = useCsvUpdate();
  const finishStep = useMergeFlow();
  const scrollViewRef = useRef(null);
  const { sources, changeChoices } = useCsvSources(
    useMemo(() => [file], [file]),
  );
  const [source] = sources;
  const { description, error, keyColumnIds, setKeyColumnIds, previewUpdate } =
    useUpdateDraft({ tableId, source, handOver });

  const handleChangeOptions = changes => changeChoices(source, changes);

  const handlePreview = async () => {
    // The focus check ignores a second tap during the opening transition.
    if (!navigation.isFocused()) {
      return;
    }
    const preview = await previewUpdate();
    if (preview) {
      navigation.navigate('MergePreview', { preview, pendingUpdates });
    } else {
      scrollViewRef.current.scrollTo({ y: 0 });
    }
  };

  const renderContent = () => {
    if (source.options === undefined) {
      return error ? (
        <ErrorState error={error} />
      ) : (
        <LoadingState label="Reading the file…" />
      );
    }
    return (
      <FormScrollView ref={scrollViewRef}>
        {error ? (
          <ReadingErrorBanner
            error={error}
            onChangeOptions={handleChangeOptions}
          />
        ) : null}
        {description ? (
          <>
            <KeyColumnsField
              columns={description.sharedColumns}
              value={keyColumnIds}
              onChange={setKeyColumnIds}
            />
            <ColumnNotes description={description} />
          </>
        ) : null}
        {description || error ? null : (
          <LoadingState label="Finding the key columns…" />
        )}
        <PreviewSection
          source={source}
          hint={source.fileName}
          onChangeOptions={handleChangeOptions}
        />
      </FormScrollView>
    );
  };

  return (
    <Screen
      title="Update from CSV"
      subtitle={table?.name}
      footer={
        <ButtonRow>
          {handOver ? (
            <Button
              label="Skip these edits"
              variant="outlined"
              onPress={() => finishStep({ reportId, pendingUpdates })}
            />
          ) : null}
          {error && !handOver ? (
            <Button
              label="Choose another file"
              variant="outlined"
              onPress={() =>
                startUpdate({ reportId, tableId, replacesScreen: true })
              }
            />
          ) : null}
          {error ? null : (
            <Button
              label="Preview update"
              isLoading={!description}
              onPress={handlePreview}
            />
          )}
        </ButtonRow>
      }
    >
      {renderContent()}
    </Screen>
  );
};

export default UpdateCsvScreen;
