import { useState } from 'react';
import { version } from '../../../package.json';
import AppText from '../../Controls/AppText';
import FormScrollView from '../../Controls/FormScrollView';
import Screen from '../../Controls/Screen';
import SectionTitle from '../../Controls/SectionTitle';
import SegmentedControl from '../../Controls/SegmentedControl';
import TextField from '../../Controls/TextField';
import { normalizeName } from '../../Core/Text';
import useSettings from '../../Hooks/useSettings';
import { showErrorToast } from '../../Utils/Toasts';
import StorageSection from './Sections/StorageSection';

const MAX_CREW_NAME_LENGTH = 40;
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SettingsScreen = () => {
  const [settings, updateSettings] = useSettings();
  const [crewText, setCrewText] = useState(settings.crewName);

  const handleChange = changes => updateSettings(changes).catch(showErrorToast);

  const handleCrewChange = text => {
    setCrewText(text);
    handleChange({ crewName: normalizeName(text, MAX_CREW_NAME_LENGTH) });
  };

  return (
    <Screen title="Settings">
      <FormScrollView>
        <SectionTitle title="Appearance" />
        <SegmentedControl
          label="Appearance"
          isLabelHidden
          hint="Light is easiest to read in sunlight."
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={appearance => handleChange({ appearance })}
        />
        <SectionTitle title="Crew name" />
        <TextField
          label="Crew name"
          isLabelHidden
          hint="Labels your changes in a report’s history."
          placeholder="Optional"
          value={crewText}
          maxLength={MAX_CREW_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={handleCrewChange}
        />
        <StorageSection />
        <SectionTitle title="Privacy" />
        <AppText>
          Splicebook collects no data and shares none. It has no account and
          never uses the network. Reports and photos leave this phone only when
          you share them.
        </AppText>
        <AppText>
          They are left out of the phone’s backups too, so export what you need
          to keep.
        </AppText>
        <SectionTitle title="Splicebook" hint={`Version ${version}`} />
        <AppText variant="caption">
          PDF reports are set in IBM Plex Sans, © 2017 IBM Corp., under the SIL
          Open Font License 1.1.
        </AppText>
      </FormScrollView>
    </Screen>
  );
};

export default SettingsScreen;
