import { View } from 'react-native';

import type { ChoiceProps } from './ChoiceProps';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { RadioIndicator } from './RadioIndicator';

export function RadioList<Value extends string>(props: ChoiceProps<Value>) {
  const { label, options, getOptionLabel, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === value}
            title={getOptionLabel(option)}
            titleVariant="rowLabel"
            leading={<RadioIndicator isSelected={option === value} />}
            onPress={() => {
              onChange(option);
            }}
          />
        ))}
      </ListGroup>
    </View>
  );
}
