import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import ColorDot from '../../../Controls/ColorDot';
import Divider from '../../../Controls/Divider';
import SectionTitle from '../../../Controls/SectionTitle';
import { getColorHex } from '../../../Core/FiberColors';
import { countTubes, getColorNames, getFiber } from '../../../Core/Fibers';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount } from '../../../Utils/Format';

const ColorLine = ({ colorName, variant, style, children }) => (
  <View style={[styles.line, style]}>
    <ColorDot hex={getColorHex(colorName)} />
    <AppText variant={variant} style={styles.text}>
      {children}
    </AppText>
  </View>
);

const TubeLine = ({ cable, tubeIndex }) => {
  const firstIndex = tubeIndex * cable.fibersPerTube;
  const { tube, tubeColor, fiber } = getFiber(cable, firstIndex);
  const lastNumber = Math.min(
    cable.fiberCount,
    firstIndex + cable.fibersPerTube,
  );
  const range =
    lastNumber === firstIndex + 1
      ? `fiber ${fiber}`
      : `fibers ${fiber}–${lastNumber}`;

  return (
    <ColorLine colorName={tubeColor} variant="label">
      {`Tube ${tube} · ${tubeColor} · ${range}`}
    </ColorLine>
  );
};

/** The first tube with its fibers, and the last tube. */
const CablePreview = ({ cable }) => {
  const tubeCount = countTubes(cable);
  const colorCount = getColorNames(cable).length;
  const firstTubeSize = Math.min(cable.fiberCount, cable.fibersPerTube);
  const fibers = Array.from(
    { length: Math.min(firstTubeSize, colorCount) },
    (_, index) => getFiber(cable, index),
  );
  const repeatNote =
    Math.max(tubeCount, firstTubeSize) > colorCount
      ? ` Colours repeat after ${colorCount}.`
      : '';

  return (
    <>
      <SectionTitle
        title="Preview"
        hint={`${formatCount(cable.fiberCount, 'fiber')} in ${formatCount(tubeCount, 'tube')}.${repeatNote}`}
      />
      <Card>
        <TubeLine cable={cable} tubeIndex={0} />
        <View style={styles.fibers}>
          {fibers.map(({ fiber, fiberColor }) => (
            <ColorLine key={fiber} colorName={fiberColor} style={styles.fiber}>
              {`${fiber} ${fiberColor}`}
            </ColorLine>
          ))}
        </View>
        {tubeCount > 1 ? <Divider /> : null}
        {tubeCount > 2 ? (
          <AppText variant="caption">{`${formatCount(tubeCount - 2, 'more tube')}, then`}</AppText>
        ) : null}
        {tubeCount > 1 ? (
          <TubeLine cable={cable} tubeIndex={tubeCount - 1} />
        ) : null}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  fibers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    paddingLeft: SPACING.xl,
  },
  fiber: { width: '50%' },
});

export default CablePreview;
