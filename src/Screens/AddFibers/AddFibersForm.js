import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import Button from '../../Controls/Button';
import FormScrollView from '../../Controls/FormScrollView';
import Screen from '../../Controls/Screen';
import { getCableNodeValues } from '../../Core/Fibers';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import { formatScope } from '../../Utils/ActionDescriptions';
import { formatCount } from '../../Utils/Format';
import CablePreview from './Sections/CablePreview';
import ColumnMatches from './Sections/ColumnMatches';
import CountField from './Sections/CountField';
import LocationFields from './Sections/LocationFields';
import SchemeField from './Sections/SchemeField';
import useAddFibers from './useAddFibers';
import useFiberDraft from './useFiberDraft';

const COMMON_FIBER_COUNTS = [12, 24, 48, 72, 96, 144, 288, 432];
const COMMON_TUBE_SIZES = [6, 8, 12, 24];

const AddFibersForm = ({ table, hierarchyValues }) => {
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {
    draft,
    updateDraft,
    request,
    askedColumns,
    isLocationComplete,
    isCableValid,
    hasTypedLocation,
  } = useFiberDraft(table, hierarchyValues);
  const addFibers = useAddFibers(table);
  const allowLeave = useDiscardGuard(hasTypedLocation);
  const fixedNodeValues = getCableNodeValues(table, request).slice(
    0,
    hierarchyValues.length,
  );

  const handleAdd = async () => {
    setIsSubmitted(true);
    if (!isLocationComplete || !isCableValid) {
      scrollViewRef.current.scrollTo({ y: 0 });
    } else if (navigation.isFocused() && (await addFibers(request))) {
      allowLeave();
      navigation.goBack();
    }
  };

  return (
    <Screen
      title="Add fibers"
      subtitle={formatScope(table, fixedNodeValues)}
      footer={
        <Button
          label={
            isCableValid
              ? `Add ${formatCount(request.cable.fiberCount, 'fiber')}`
              : 'Add fibers'
          }
          onPress={handleAdd}
        />
      }
    >
      <FormScrollView ref={scrollViewRef}>
        <LocationFields
          table={table}
          columns={askedColumns}
          values={request.locationValues}
          showsErrors={isSubmitted}
          onChange={(columnId, value) =>
            updateDraft({
              typedLocationValues: {
                ...draft.typedLocationValues,
                [columnId]: value,
              },
            })
          }
        />
        <CountField
          label="Fiber count"
          commonCounts={COMMON_FIBER_COUNTS}
          text={draft.fiberCountText}
          onChangeText={fiberCountText => updateDraft({ fiberCountText })}
        />
        <CountField
          label="Fibers per tube"
          commonCounts={COMMON_TUBE_SIZES}
          text={draft.fibersPerTubeText}
          onChangeText={fibersPerTubeText => updateDraft({ fibersPerTubeText })}
        />
        <SchemeField
          schemeId={draft.schemeId}
          onChange={schemeId => updateDraft({ schemeId })}
        />
        {isCableValid ? <CablePreview cable={request.cable} /> : null}
        <ColumnMatches
          table={table}
          schemeId={draft.schemeId}
          columnIdsByRole={request.columnIdsByRole}
          onChange={chosenColumnIdsByRole =>
            updateDraft({ chosenColumnIdsByRole })
          }
        />
      </FormScrollView>
    </Screen>
  );
};

export default AddFibersForm;
