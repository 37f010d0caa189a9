import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../Controls/Button';
import FormScrollView from '../../Controls/FormScrollView';
import OutputSheet from '../../Controls/OutputSheet';
import Screen from '../../Controls/Screen';
import TextField from '../../Controls/TextField';
import {
  getOutputFileNames,
  MAX_OUTPUT_NAME_LENGTH,
} from '../../Core/OutputNames';
import { isBlank } from '../../Core/Text';
import useControllers from '../../Hooks/useControllers';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import useFileOutput from '../../Hooks/useFileOutput';
import { EXPORT_KINDS } from './ExportKinds';
import { resolveContent } from './HandOverContents';
import ContentSection from './Sections/ContentSection';
import FormatSection from './Sections/FormatSection';
import KindSection from './Sections/KindSection';
import ProblemsSection from './Sections/ProblemsSection';
import ScopeSection from './Sections/ScopeSection';

const describeFileNames = (name, suffixes) => {
  const [firstName, ...otherNames] = getOutputFileNames({ name, suffixes });
  return otherNames.length === 0
    ? `Saves as ${firstName}`
    : `Saves as ${firstName} and ${otherNames.length} more`;
};

/**
 * `description` is the result of `describeExport(target)`, with that of
 * `describeHandOver(target)` as its `handOver`. `problems` is the result of
 * `useProblemCounts(target)`.
 */
const ExportForm = ({
  description,
  problems,
  initialKind,
  initialTarget,
  target,
  onTargetChange,
}) => {
  const controllers = useControllers();
  const { writeOutput, outputSheetProps } = useFileOutput();
  const [kind, setKind] = useState(initialKind);
  // Holds only what the user has set, so that the rest follows the target.
  const [overrides, setOverrides] = useState({});
  const [exportedName, setExportedName] = useState(null);
  const nameInputRef = useRef(null);
  const isHandOver = kind === 'handOver';
  const content = resolveContent(overrides.content, description);
  const defaultName = isHandOver
    ? description.handOver.namesByContent[content]
    : description.name;
  const name = overrides.name ?? defaultName;
  const { delimiter, decimalMark } = { ...description, ...overrides };
  const { actionLabel, getSuffixes, runExport } = EXPORT_KINDS[kind];
  const hasName = !isBlank(name);

  const handleChange = changes =>
    setOverrides(previous => ({ ...previous, ...changes }));

  const handleExport = async () => {
    if (!hasName) {
      nameInputRef.current.focus();
      return;
    }
    Keyboard.dismiss();
    const output = await writeOutput('Exporting', options =>
      runExport(controllers, { ...target, ...overrides, content }, options),
    );
    if (output !== null) {
      setExportedName(name);
    }
  };

  useDiscardGuard(hasName && name !== defaultName && name !== exportedName);

  return (
    <Screen
      title="Export"
      subtitle={description.scope.report.name}
      footer={
        <Button
          label={actionLabel}
          icon="export-variant"
          onPress={handleExport}
        />
      }
    >
      <FormScrollView>
        <ProblemsSection target={target} {...problems} />
        <KindSection description={description} kind={kind} onChange={setKind} />
        <ScopeSection
          description={description}
          initialTarget={initialTarget}
          target={target}
          onChange={onTargetChange}
        />
        {isHandOver ? (
          <ContentSection
            description={description}
            content={content}
            onChange={value => handleChange({ content: value })}
          />
        ) : null}
        <TextField
          ref={nameInputRef}
          label="File name"
          value={name}
          hint={
            hasName ? describeFileNames(name, getSuffixes(description)) : null
          }
          error={hasName ? null : 'Type a file name.'}
          maxLength={MAX_OUTPUT_NAME_LENGTH}
          autoCapitalize="none"
          enterKeyHint="done"
          onChangeText={text => handleChange({ name: text })}
        />
        <FormatSection
          description={description}
          delimiter={delimiter}
          decimalMark={decimalMark}
          onChange={handleChange}
        />
      </FormScrollView>
      <OutputSheet {...outputSheetProps} />
    </Screen>
  );
};

export default ExportForm;
