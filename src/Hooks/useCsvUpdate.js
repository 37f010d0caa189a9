import { useNavigation } from '@react-navigation/native';
import useDevice from './useDevice';
import useExclusiveAction from './useExclusiveAction';

/**
 * Returns `startUpdate({ reportId, tableId, replacesScreen })`, which opens the
 * file picker and then Update from CSV.
 */
const useCsvUpdate = () => {
  const navigation = useNavigation();
  const { documents } = useDevice();

  const [startUpdate] = useExclusiveAction(
    async ({ reportId, tableId, replacesScreen = false }) => {
      const [file] = await documents.pickFiles({ kind: 'csv' });
      if (file) {
        const openScreen = replacesScreen
          ? navigation.replace
          : navigation.navigate;
        openScreen('UpdateCsv', { reportId, tableId, file });
      }
    },
  );
  return startUpdate;
};

export default useCsvUpdate;
