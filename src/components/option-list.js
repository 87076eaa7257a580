import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { Icon } from "@/components/icon";
import { ListGroup } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { colors } from "@/design/tokens";

/** @param {{ options: { value, label: string, description?: string, icon?, pill? }[] }} props */
export function OptionList({ label, options, value, onChange }) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            icon={option.icon}
            tone={isSelected ? "info" : "neutral"}
            title={option.label}
            subtitle={option.description}
            pill={option.pill}
            hasChevron={false}
            trailing={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                size={24}
                color={isSelected ? colors.accent : colors.textMuted}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ListGroup>
  );
}
