import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import type { ChoiceProps } from '../../components/primitives/ChoiceProps';
import type { IconName } from '../../components/primitives/Icon';
import { ListRow } from '../../components/primitives/ListRow';
import { useScreenSheet } from '../../flows/useScreenSheet';
import { SettingIcon } from './SettingIcon';

interface ChoiceRowProps<Value extends string> extends ChoiceProps<Value> {
  icon: IconName;
  value: Value;
}

/** Shows a setting's current value, and opens a sheet of its options. */
export function ChoiceRow<Value extends string>({ icon, ...choiceProps }: ChoiceRowProps<Value>) {
  const [openSheet, setOpenSheet] = useScreenSheet<'options'>();
  return (
    <>
      <ListRow
        leading={<SettingIcon name={icon} />}
        title={choiceProps.label}
        titleVariant="rowLabel"
        value={choiceProps.getOptionLabel(choiceProps.value)}
        hasChevron
        onPress={() => setOpenSheet('options')}
      />
      {openSheet && <ChoiceSheet {...choiceProps} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
