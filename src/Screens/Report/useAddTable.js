import { useNavigation } from '@react-navigation/native';
import { requireTableCapacity } from '../../Core/Reports';
import useCsvImport from '../../Hooks/useCsvImport';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';

const SOURCE_OPTIONS = [
  {
    value: 'new',
    label: 'From scratch',
    hint: 'A template, or columns of your own',
    icon: 'table-plus',
  },
  {
    value: 'imported',
    label: 'From CSV',
    hint: 'Each file becomes a table',
    icon: 'file-import-outline',
  },
];

const useAddTable = report => {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const startImport = useCsvImport();

  const [addTable] = useExclusiveAction(async () => {
    requireTableCapacity(report.tables.length + 1);
    const source = await chooseOption({
      title: 'Add table',
      options: SOURCE_OPTIONS,
    });
    if (source === 'new') {
      navigation.navigate('NewReport', { reportId: report.id });
    } else if (source === 'imported') {
      await startImport({ reportId: report.id });
    }
  });
  return addTable;
};

export default useAddTable;
