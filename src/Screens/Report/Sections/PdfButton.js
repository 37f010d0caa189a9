import Banner from '../../../Controls/Banner';
import Button from '../../../Controls/Button';
import OutputSheet from '../../../Controls/OutputSheet';
import useControllers from '../../../Hooks/useControllers';
import useFileOutput from '../../../Hooks/useFileOutput';
import { describeMissingCharacters } from '../../../Utils/MissingCharacters';

const PdfButton = ({ reportId }) => {
  const { pdf } = useControllers();
  const { writeOutput, outputSheetProps } = useFileOutput();
  const missingCharacters = outputSheetProps.output?.missingCharacters ?? [];

  const handlePress = () =>
    writeOutput('Making the PDF', options =>
      pdf.exportProgressReport({ reportId }, options),
    );

  return (
    <>
      <Button
        label="Progress report (PDF)"
        icon="file-chart-outline"
        variant="outlined"
        onPress={handlePress}
      />
      <OutputSheet {...outputSheetProps} title="Progress report saved">
        {missingCharacters.length > 0 ? (
          <Banner
            tone="warning"
            {...describeMissingCharacters(missingCharacters)}
          />
        ) : null}
      </OutputSheet>
    </>
  );
};

export default PdfButton;
