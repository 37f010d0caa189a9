import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showErrorToast } from '../Utils/Toasts';
import useControllers from './useControllers';
import useDevice from './useDevice';

/**
 * Returns `startImport({ reportId, replacesScreen })`, which opens the file
 * picker and then Import CSV. With `reportId`, the files become its tables.
 */
const useCsvImport = () => {
  const navigation = useNavigation();
  const { documents } = useDevice();
  const { imports } = useControllers();

  return useCallback(
    async ({ reportId, replacesScreen = false } = {}) => {
      let files = [];
      try {
        files = await documents.pickFiles({
          kind: 'csv',
          allowMultiple: true,
        });
        if (files.length === 0) {
          return;
        }
        await imports.requireCapacity({ reportId, fileCount: files.length });
        if (replacesScreen) {
          navigation.replace('Import', { files, reportId });
        } else {
          navigation.navigate('Import', { files, reportId });
        }
      } catch (error) {
        showErrorToast(error);
        await imports.discardFiles(files);
      }
    },
    [navigation, documents, imports],
  );
};

export default useCsvImport;
