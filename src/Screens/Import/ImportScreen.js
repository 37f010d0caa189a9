import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../Controls/Button';
import ColumnEditor from '../../Controls/ColumnEditor/ColumnEditor';
import ReadingErrorBanner from '../../Controls/Csv/ReadingErrorBanner';
import ErrorState from '../../Controls/ErrorState';
import FormScrollView from '../../Controls/FormScrollView';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import { isCsvError } from '../../Core/Csv/CsvErrors';
import useControllers from '../../Hooks/useControllers';
import useCsvImport from '../../Hooks/useCsvImport';
import useDialogs from '../../Hooks/useDialogs';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import { formatCount } from '../../Utils/Format';
import FileTabs from './Sections/FileTabs';
import NameFields from './Sections/NameFields';
import PreviewSection from './Sections/PreviewSection';
import RememberedBanner from './Sections/RememberedBanner';
import useImportSources from './useImportSources';
import useSaveImport from './useSaveImport';

const getFillRatio = column => column.fillRatio;

const ImportScreen = ({ navigation, route }) => {
  const { files, reportId } = route.params;
  const { imports } = useControllers();
  const { confirmAction } = useDialogs();
  const startImport = useCsvImport();
  const saveImport = useSaveImport();
  const { sources, changeChoices, editSource, removeSource } =
    useImportSources(files);
  const [selectedKey, setSelectedKey] = useState(null);
  const [typedReportName, setTypedReportName] = useState(null);
  const allowLeave = useDiscardGuard(
    typedReportName !== null ||
      sources.some(
        ({ hasColumnEdits, isRenamed }) => hasColumnEdits || isRenamed,
      ),
  );

  const source = sources.find(({ key }) => key === selectedKey) ?? sources[0];
  const reportName = typedReportName ?? sources[0].tableName ?? '';
  const hasSeveralFiles = sources.length > 1;

  const handleChoicesChange = async changes => {
    const resetsColumns = source.hasColumnEdits && !('encoding' in changes);
    if (
      !resetsColumns ||
      (await confirmAction({
        title: 'Reset the columns?',
        message: 'This discards the column settings that you changed here.',
        confirmLabel: 'Reset',
        isDestructive: true,
      }))
    ) {
      changeChoices(source, changes);
    }
  };

  const handleSave = async () => {
    Keyboard.dismiss();
    const { report, error } = await saveImport({
      reportId,
      reportName,
      sources,
    });
    const failedSource = sources[error?.details?.tableIndex];
    if (report) {
      allowLeave();
      const openScreen = reportId ? navigation.popTo : navigation.replace;
      openScreen('Report', { reportId: report.id });
    } else if (failedSource) {
      setSelectedKey(failedSource.key);
      if (isCsvError(error)) {
        editSource(failedSource, { error });
      }
    }
  };

  const renderFooter = () => {
    if (source.error === null) {
      return (
        <Button
          label="Save"
          icon="check"
          isLoading={sources.some(({ isLoading }) => isLoading)}
          onPress={handleSave}
        />
      );
    }
    return hasSeveralFiles ? (
      <Button
        label="Leave this file out"
        variant="outlined"
        onPress={() => removeSource(source)}
      />
    ) : (
      <Button
        label="Choose another file"
        variant="outlined"
        onPress={() => startImport({ reportId, replacesScreen: true })}
      />
    );
  };

  const renderContent = () => {
    if (source.options === undefined) {
      return source.isLoading ? (
        <LoadingState label="Reading the file…" />
      ) : (
        <ErrorState error={source.error} />
      );
    }
    if (source.error !== null) {
      return (
        <FormScrollView>
          <ReadingErrorBanner
            error={source.error}
            onChangeOptions={handleChoicesChange}
          />
          <PreviewSection
            source={source}
            onChangeOptions={handleChoicesChange}
          />
        </FormScrollView>
      );
    }
    return (
      <ColumnEditor
        key={source.key}
        columns={source.columns}
        getFillRatio={getFillRatio}
        loadDistinctValues={column =>
          imports.loadDistinctValues(source, column)
        }
        onChange={columns =>
          editSource(source, { columns, hasColumnEdits: true })
        }
        ListHeaderComponent={
          <>
            <NameFields
              reportName={reportId ? null : reportName}
              tableName={source.tableName}
              onChangeReportName={setTypedReportName}
              onChangeTableName={tableName =>
                editSource(source, { tableName, isRenamed: true })
              }
            />
            <PreviewSection
              source={source}
              onChangeOptions={handleChoicesChange}
            />
            {source.isRemembered ? (
              <RememberedBanner
                onReset={() => handleChoicesChange({ ignoresRemembered: true })}
              />
            ) : null}
          </>
        }
      />
    );
  };

  return (
    <Screen
      title="Import CSV"
      subtitle={
        hasSeveralFiles ? formatCount(sources.length, 'file') : source.fileName
      }
      footer={renderFooter()}
    >
      {hasSeveralFiles ? (
        <FileTabs
          sources={sources}
          selectedKey={source.key}
          onSelect={setSelectedKey}
        />
      ) : null}
      {renderContent()}
    </Screen>
  );
};

export default ImportScreen;
