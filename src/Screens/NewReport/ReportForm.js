import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import Button from '../../Controls/Button';
import ColumnEditor from '../../Controls/ColumnEditor/ColumnEditor';
import FormScrollView from '../../Controls/FormScrollView';
import Screen from '../../Controls/Screen';
import TextField from '../../Controls/TextField';
import { MAX_REPORT_NAME_LENGTH } from '../../Core/Limits';
import useControllers from '../../Hooks/useControllers';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import useTask from '../../Hooks/useTask';
import { validateReportName } from '../../Utils/NameValidation';
import TableSection from './Sections/TableSection';
import TemplateSection from './Sections/TemplateSection';
import useTableDrafts from './useTableDrafts';

/** Creates a report, or adds tables to `report` when it is given. */
const ReportForm = ({ report }) => {
  const navigation = useNavigation();
  const { reports } = useControllers();
  const runTask = useTask();
  const editorRef = useRef(null);
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const drafts = useTableDrafts(report?.tables ?? []);
  const { tables, selectedTable } = drafts;
  const allowLeave = useDiscardGuard(name !== '' || tables.length > 0);
  const nameError = report ? null : validateReportName(name);

  const saveTables = async () => {
    const { isDone, result } = await runTask(
      { title: 'Saving', isCancellable: false },
      () =>
        report
          ? reports.addTables({ reportId: report.id, tables })
          : reports.createReport({ name, tables }),
    );
    if (isDone) {
      allowLeave();
      // Returns to the overview, or replaces this screen when there is none.
      navigation.popTo('Report', { reportId: result.id });
    }
  };

  const handleSave = async () => {
    setHasSubmitted(true);
    const invalidTable = drafts.findInvalidTable();
    if (invalidTable !== undefined) {
      drafts.selectTable(invalidTable.id);
    }
    if (nameError || (invalidTable && drafts.getNameError(invalidTable))) {
      editorRef.current.scrollToTop();
    } else if (navigation.isFocused()) {
      await saveTables();
    }
  };

  const nameField = report ? null : (
    <TextField
      label="Report name"
      value={name}
      error={hasSubmitted ? nameError : null}
      placeholder="Job, site or customer"
      maxLength={MAX_REPORT_NAME_LENGTH}
      isRequired
      enterKeyHint="done"
      onChangeText={setName}
    />
  );

  return (
    <Screen
      title={report ? 'Add table' : 'New report'}
      subtitle={report?.name}
      footer={selectedTable && <Button label="Save" onPress={handleSave} />}
    >
      {selectedTable ? (
        <ColumnEditor
          key={selectedTable.id}
          ref={editorRef}
          columns={selectedTable.columns}
          onChange={columns => drafts.updateSelectedTable({ columns })}
          header={
            <>
              {nameField}
              <TableSection drafts={drafts} />
            </>
          }
        />
      ) : (
        <FormScrollView>
          {nameField}
          <TemplateSection onSelect={drafts.addTable} />
        </FormScrollView>
      )}
    </Screen>
  );
};

export default ReportForm;
