import { COLUMN_TYPES } from '../../Core/Columns';
import {
  DATE_ORDERS,
  dependsOnDateOrder,
  findConvertibleDates,
  previewDateOrder,
} from '../../Core/DateConversion';
import useDialogs from '../../Hooks/useDialogs';
import useTask from '../../Hooks/useTask';
import { formatDate } from '../../Utils/Format';
import { COLUMN_TYPE_OPTIONS } from '../ColumnTypes';
import {
  DATE_ORDER_LABELS,
  describeFillRatio,
  getColumnLabel,
} from './ColumnLabels';

const KEEP_DATES_OPTION = {
  value: { dateOrder: null },
  label: 'Keep as they are',
  icon: 'calendar-remove',
  hint: 'They count as unfilled until corrected.',
};

const describePreview = ({ value, date, convertsAll }) =>
  `${value} is ${formatDate(date)}.${convertsAll ? '' : ' Some dates don’t fit this order.'}`;

const createDateOrderOption = (values, dateOrder) => {
  const preview = previewDateOrder(values, dateOrder);
  return {
    value: { dateOrder },
    label: DATE_ORDER_LABELS[dateOrder],
    icon: dateOrder === 'dayFirst' ? 'calendar-today' : 'calendar-month',
    hint:
      preview === null ? 'No date fits this order.' : describePreview(preview),
    isDisabled: preview === null,
  };
};

/** Asks for the order only when it changes a date in `values`. */
const createDateQuestion = values => {
  const options = DATE_ORDERS.map(dateOrder =>
    createDateOrderOption(values, dateOrder),
  );
  return values.some(dependsOnDateOrder)
    ? {
        message:
          'Dates are kept as YYYY-MM-DD. How are the others in this column written?',
        options: [...options, KEEP_DATES_OPTION],
      }
    : {
        message: 'Dates are kept as YYYY-MM-DD, and this column has others.',
        options: [{ ...options[0], label: 'Convert' }, KEEP_DATES_OPTION],
      };
};

const useColumnDialogs = () => {
  const { chooseOption, confirmAction } = useDialogs();
  const runTask = useTask();

  return {
    chooseType: column =>
      chooseOption({
        title: `Type of ${getColumnLabel(column)}`,
        options: COLUMN_TYPES.map(type => ({
          value: type,
          ...COLUMN_TYPE_OPTIONS[type],
        })),
      }),

    /** Resolves `{ dateOrder }`, or null if dismissed or nothing converts. */
    chooseDateConversion: async loadValues => {
      const { result: values = [] } = await runTask(
        { title: 'Reading the column', isCancellable: false },
        loadValues,
      );
      const convertibleValues = findConvertibleDates(values);
      if (convertibleValues.length === 0) {
        return null;
      }
      return chooseOption({
        title: 'Convert dates?',
        ...createDateQuestion(convertibleValues),
      });
    },

    confirmDeletion: (column, fillRatio) =>
      confirmAction({
        title: `Delete ${getColumnLabel(column)}?`,
        message: `It is ${describeFillRatio(fillRatio).toLowerCase()}. Its values will be left out when you save.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }),
  };
};

export default useColumnDialogs;
