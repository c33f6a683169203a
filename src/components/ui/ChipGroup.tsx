import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { FieldMessage } from './FieldMessage';
import { LabeledField } from './LabeledField';
import { Row } from './Stack';

interface ChipGroupProps<Option> {
  label: string;
  options: readonly Option[];
  checkedOptions: readonly Option[];
  /** Presents the chips as radio buttons instead of checkboxes. */
  isSingleChoice?: boolean;
  error?: string;
  getLabel: (option: Option) => string;
  onPress: (option: Option) => void;
}

export function ChipGroup<Option>({
  label,
  options,
  checkedOptions,
  isSingleChoice = false,
  error,
  getLabel,
  onPress,
}: ChipGroupProps<Option>): ReactElement {
  return (
    <LabeledField label={label}>
      <Row wrap role={isSingleChoice ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map((option, index) => (
          <Chip
            key={index}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={getLabel(option)}
            isChecked={checkedOptions.includes(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
      <FieldMessage message={error} />
    </LabeledField>
  );
}
