import { getCsvSuffixes, ZIP_SUFFIXES } from '../../Core/ExportOptions';
import { formatBytes, formatCount } from '../../Utils/Format';

/** The Export screen's choices, by the route's `kind`. */
export const EXPORT_KINDS = {
  csv: {
    title: 'CSV only',
    icon: 'file-table-outline',
    actionLabel: 'Export CSV',
    getHint: () => 'One file for each table',
    getSuffixes: ({ scope }) => getCsvSuffixes(scope.tables),
    runExport: (controllers, request, options) =>
      controllers.exports.exportCsv(request, options),
  },
  zip: {
    title: 'ZIP with photos',
    icon: 'zip-box-outline',
    actionLabel: 'Export ZIP',
    getHint: ({ scope, photoCount, photoBytes }) => {
      const files = formatCount(scope.tables.length, 'CSV file');
      return photoCount === 0
        ? `${files}, no photos yet`
        : `${files} and ${formatCount(photoCount, 'photo')} (${formatBytes(photoBytes)})`;
    },
    getSuffixes: () => ZIP_SUFFIXES,
    runExport: (controllers, request, options) =>
      controllers.exports.exportZip(request, options),
  },
  handOver: {
    title: 'Hand-over ZIP',
    icon: 'account-switch-outline',
    actionLabel: 'Export hand-over',
    getHint: () => 'For another phone with Splicebook, or as a backup',
    getSuffixes: () => ZIP_SUFFIXES,
    runExport: (controllers, request, options) =>
      controllers.handOvers.exportHandOver(request, options),
  },
};
