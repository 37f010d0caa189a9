import { getFillableColumns } from '../../Core/Fill';
import useDialogs from '../../Hooks/useDialogs';
import useLatestCallback from '../../Hooks/useLatestCallback';
import { formatShortScope } from '../../Utils/ActionDescriptions';

/** Returns `openNodeMenu({ hierarchyValues, totals })`. */
const useNodeMenu = ({ table, openRoute, onFill, onReview }) => {
  const { chooseOption } = useDialogs();

  return useLatestCallback(async ({ hierarchyValues, totals }) => {
    const isEmpty = totals?.rowCount === 0;
    const runAction = await chooseOption({
      title: formatShortScope(table, hierarchyValues),
      options: [
        {
          label: 'Fill a column',
          hint: 'One value for all the rows here',
          icon: 'format-color-fill',
          isDisabled: isEmpty || getFillableColumns(table).length === 0,
          value: () => onFill(hierarchyValues),
        },
        {
          label: 'Add fibers',
          hint: 'A cable’s rows, with tubes and colours',
          icon: 'playlist-plus',
          value: () => openRoute('AddFibers', { hierarchyValues }),
        },
        {
          label: 'Problems',
          icon: 'alert-outline',
          value: () => openRoute('Problems', { hierarchyValues }),
        },
        {
          label: 'Photos',
          icon: 'image-multiple-outline',
          value: () => openRoute('Photos', { hierarchyValues }),
        },
        {
          label: 'Review',
          hint: 'Approve these rows or send them back',
          icon: 'check-decagram',
          isDisabled: totals === undefined || isEmpty,
          value: () => onReview({ hierarchyValues, totals }),
        },
        {
          label: 'Columns',
          icon: 'table-cog',
          value: () => openRoute('Columns'),
        },
        {
          label:
            hierarchyValues.length > 0
              ? 'Export this part'
              : 'Export this table',
          icon: 'export-variant',
          isDisabled: isEmpty && hierarchyValues.length > 0,
          value: () => openRoute('Export', { kind: 'zip', hierarchyValues }),
        },
      ],
    });
    runAction?.();
  });
};

export default useNodeMenu;
