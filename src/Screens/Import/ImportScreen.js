import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../Controls/Button';
import Screen from '../../Controls/Screen';
import { isCsvError } from '../../Core/Csv/CsvErrors';
import { isPhotoFile } from '../../Core/Zip/ArchivePhotos';
import useArchiveRelease from '../../Hooks/useArchiveRelease';
import useCsvImport from '../../Hooks/useCsvImport';
import useCsvSources from '../../Hooks/useCsvSources';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import useZipOpening from '../../Hooks/useZipOpening';
import { formatCount } from '../../Utils/Format';
import FileTabs from './Sections/FileTabs';
import NameFields from './Sections/NameFields';
import SourceEditor from './Sections/SourceEditor';
import useSaveImport from './useSaveImport';

const describeFiles = (sources, archive) => {
  if (archive) {
    const photoCount = archive.files.filter(isPhotoFile).length;
    return `${formatCount(sources.length, 'CSV file')} · ${formatCount(photoCount, 'photo')}`;
  }
  return sources.length > 1
    ? formatCount(sources.length, 'file')
    : sources[0].fileName;
};

/** With the param `archive`, `files` are the CSV files of that plain ZIP. */
const ImportScreen = ({ navigation, route }) => {
  const { files, reportId, archive } = route.params;
  const startImport = useCsvImport();
  const { pickZip } = useZipOpening();
  const saveImport = useSaveImport();
  const { sources, changeChoices, editSource, removeSource } = useCsvSources(
    files,
    archive,
  );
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
      archive,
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

  const handleChooseAnother = () =>
    archive
      ? pickZip({ replacesScreen: true })
      : startImport({ reportId, replacesScreen: true });

  useArchiveRelease(archive);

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
        onPress={handleChooseAnother}
      />
    );
  };

  return (
    <Screen
      title={archive ? 'Open ZIP' : 'Import CSV'}
      subtitle={describeFiles(sources, archive)}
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
