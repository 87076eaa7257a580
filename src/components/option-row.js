import { useState } from "react";

import { ListRow } from "@/components/list-row";
import { OptionList } from "@/components/option-list";
import { Sheet } from "@/components/sheet";

/** A row that shows the selected option, and opens a sheet that closes on selection. */
export function OptionRow({ title, description, options, value, onChange }) {
  const [isVisible, setIsVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(selectedValue) {
    setIsVisible(false);
    return onChange(selectedValue);
  }

  return (
    <>
      <ListRow title={title} value={selectedOption?.label} onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={title}
        description={description}
      >
        <OptionList label={title} options={options} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}
