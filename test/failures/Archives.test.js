import { importZip } from '../support/ArchiveImport';
import { seedPhotoReport } from '../support/Exports';
import { testEveryWriteFailure } from '../support/FailEveryWrite';

testEveryWriteFailure('opening a plain ZIP', {
  arrange: seedPhotoReport,
  act: app =>
    importZip(app, {
      'Job/Splices.csv': 'Cable,Photo\nC1,a.jpg\nC2,a.jpg|lost.jpg\n',
      'Job/Cabinets.csv': 'Cabinet,Status\nK1,Done\n',
      'Job/photos/a.jpg': 'named',
      'Job/photos/b.jpg': 'unnamed',
    }),
});
