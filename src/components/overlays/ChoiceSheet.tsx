import type { ChoiceProps } from '../primitives/ChoiceProps';
import { RadioList } from '../primitives/RadioList';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value extends string> extends ChoiceProps<Value> {
  onClose: () => void;
}

/** A sheet titled `label` that closes when an option is chosen. */
export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>) {
  const { onClose, onChange, ...choiceProps } = props;
  return (
    <Sheet title={props.label} onClose={onClose}>
      <RadioList
        {...choiceProps}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
