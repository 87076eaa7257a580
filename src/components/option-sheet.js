import { useState } from "react";

import { ListRow } from "@/components/list-row";
import { OptionList } from "@/components/option-list";
import { Sheet } from "@/components/sheet";

/** An `OptionList` in a sheet that closes on selection. */
export function OptionSheet({ options, value, onChange, children, ...sheetProps }) {
  function selectOption(selectedValue) {
    sheetProps.onClose();
    return onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={selectOption}
      />
      {children}
    </Sheet>
  );
}

/** A row that shows the selected option and opens an `OptionSheet`. */
export function OptionRow({ title, icon, ...sheetProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        title={title}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
