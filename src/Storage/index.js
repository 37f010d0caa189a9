import { commitUnfinishedPage, runBulkInsert } from './BulkInsert';
import { createDatabase } from './Database';
import { createFileJournal, ignoreCleanupError } from './FileJournal';
import { createFileStore } from './FileStore';
import { recoverAtLaunch } from './Launch';
import { MIGRATIONS } from './Migrations';
import { createPreviewWriter } from './PreviewWriter';
import { createSpaceReserve } from './SpaceReserve';
import * as changeStore from './Stores/ChangeStore';
import * as columnStore from './Stores/ColumnStore';
import * as copyStore from './Stores/CopyStore';
import * as designStore from './Stores/DesignStore';
import * as exportRecordStore from './Stores/ExportRecordStore';
import * as exportStore from './Stores/ExportStore';
import * as handOverStore from './Stores/HandOverStore';
import * as headerStore from './Stores/HeaderStore';
import * as historyStore from './Stores/HistoryStore';
import * as mergeStore from './Stores/MergeStore';
import * as photoStore from './Stores/PhotoStore';
import * as previewStore from './Stores/PreviewStore';
import * as problemStore from './Stores/ProblemStore';
import * as progressStore from './Stores/ProgressStore';
import * as reportStore from './Stores/ReportStore';
import * as rowHistoryStore from './Stores/RowHistoryStore';
import * as rowMatchStore from './Stores/RowMatchStore';
import * as rowStore from './Stores/RowStore';
import * as searchStore from './Stores/SearchStore';
import * as siblingStore from './Stores/SiblingStore';
import * as tableStore from './Stores/TableStore';
import * as treeStore from './Stores/TreeStore';
import * as undoStore from './Stores/UndoStore';
import * as usageStore from './Stores/UsageStore';
import { purgeTables } from './TablePurge';
import { createTransactionRunner } from './Transactions';

// A store exports `createReader(database)`, whose functions become members of
// the storage, and `createWriter(batch, fileStore)`, whose functions become
// members of a transaction. Either may be absent.
const STORES = [
  changeStore,
  columnStore,
  copyStore,
  designStore,
  exportRecordStore,
  exportStore,
  handOverStore,
  headerStore,
  historyStore,
  mergeStore,
  photoStore,
  previewStore,
  problemStore,
  progressStore,
  reportStore,
  rowHistoryStore,
  rowMatchStore,
  rowStore,
  searchStore,
  siblingStore,
  tableStore,
  treeStore,
  undoStore,
  usageStore,
];

const mergeStores = createMembers =>
  Object.assign({}, ...STORES.map(createMembers));

/** The app's only access to the database and the documents directory. */
export const createStorage = device => {
  const database = createDatabase(device.sql, MIGRATIONS);
  const fileStore = createFileStore(device.files);
  const journal = createFileJournal(database, fileStore);
  const reserve = createSpaceReserve(fileStore);
  const createWriters = batch =>
    mergeStores(store => store.createWriter?.(batch, fileStore));

  const storage = {
    ...fileStore,
    ...mergeStores(store => store.createReader?.(database)),
    ...createTransactionRunner(database, journal, createWriters),
    ...reserve,

    /**
     * Runs `work(directory)`, then removes the directory. A transaction that
     * moves files out of it must finish inside `work`.
     */
    withTempDirectory: journal.withTempDirectory,

    runBulkInsert: work => runBulkInsert({ database, fileStore }, work),

    createPreviewWriter: () => createPreviewWriter(database),

    commitUnfinishedPage: work =>
      commitUnfinishedPage(database, batch => work(createWriters(batch))),

    saveReport: report =>
      storage.runTransaction(transaction => transaction.saveReport(report)),

    /**
     * Deletes unfinished or detached tables. It never rejects: the next launch
     * deletes whatever is left.
     */
    purgeTables: tableIds =>
      reserve
        .runWithReserve(() => purgeTables(database, tableIds))
        .catch(ignoreCleanupError),

    open: async () => {
      await database.open();
      await recoverAtLaunch({ database, journal, fileStore, reserve });
    },
  };
  return storage;
};
