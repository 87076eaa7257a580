import { Chip, ChipGroup } from "@/components/chip";
import { Section } from "@/components/section";

import { usePhone, useSimulatorState } from "../phone-context";

/** @param {{ title: string, chips: object[] }} props `chips` are props of `Chip`. */
export function ChipSection({ title, chips }) {
  return (
    <Section title={title}>
      <ChipGroup>
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** Chooses one of `values` for the field `stateKey` of the simulator's state. */
export function StateChoice({ title, stateKey, values, getLabel }) {
  const { simulator } = usePhone();
  const selectedValue = useSimulatorState((state) => state[stateKey]);
  const chips = values.map((value) => ({
    label: getLabel(value),
    isSelected: value === selectedValue,
    onPress: () => simulator.setState({ [stateKey]: value })
  }));
  return <ChipSection title={title} chips={chips} />;
}
