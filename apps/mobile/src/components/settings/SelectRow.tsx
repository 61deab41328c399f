import { useState } from 'react';

import { ChoiceRow, ListGroup, ListRow, Sheet, type ListRowProps } from '../common';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'label' | 'icon' | 'tone'> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that displays the selected option and opens a sheet with all of them. */
export function SelectRow<Value>({ options, value, onChange, ...rowProps }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option.label}
                label={option.label}
                description={option.description}
                selected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
