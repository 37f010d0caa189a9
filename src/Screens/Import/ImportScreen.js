import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../Controls/Button';
import Screen from '../../Controls/Screen';
import { isCsvError } from '../../Core/Csv/CsvErrors';
import useCsvImport from '../../Hooks/useCsvImport';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import { formatCount } from '../../Utils/Format';
import FileTabs from './Sections/FileTabs';
import NameFields from './Sections/NameFields';
import SourceEditor from './Sections/SourceEditor';
import useImportSources from './useImportSources';
import useSaveImport from './useSaveImport';

const ImportScreen = ({ navigation, route }) => {
  const { files, reportId } = route.params;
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
  const reportName =
    typedReportName ?? sources.find(item => item.reportName)?.reportName ?? '';
  const hasSeveralFiles = sources.length > 1;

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
      <SourceEditor
        key={source.key}
        source={source}
        nameFields={
          <NameFields
            reportName={reportId ? null : reportName}
            tableName={source.tableName}
            onChangeReportName={setTypedReportName}
            onChangeTableName={tableName =>
              editSource(source, { tableName, isRenamed: true })
            }
          />
        }
        onChangeChoices={changes => changeChoices(source, changes)}
        onChangeColumns={columns =>
          editSource(source, { columns, hasColumnEdits: true })
        }
      />
    </Screen>
  );
};

export default ImportScreen;
