import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Button from '../../../Controls/Button';
import ButtonRow from '../../../Controls/ButtonRow';
import SectionTitle from '../../../Controls/SectionTitle';
import PdfButton from './PdfButton';

const ExportSection = ({ reportId }) => {
  const navigation = useNavigation();
  const openExport = kind => navigation.navigate('Export', { reportId, kind });

  return (
    <>
      <SectionTitle
        title="Send"
        hint="A ZIP holds the photos too. A hand-over opens on another phone."
      />
      <ButtonRow>
        <Button
          label="Export CSV"
          icon="file-delimited-outline"
          variant="outlined"
          onPress={() => openExport('csv')}
        />
        <Button
          label="Export ZIP"
          icon="folder-zip-outline"
          variant="outlined"
          onPress={() => openExport('zip')}
        />
        <Button
          label="Hand over"
          icon="account-switch-outline"
          variant="outlined"
          onPress={() => openExport('handOver')}
        />
        <PdfButton reportId={reportId} />
      </ButtonRow>
    </>
  );
};

export default memo(ExportSection);
