import { nativeDatePicker } from "./fake-native-modules";

import { datePicker } from "@/services/date-picker";

const date = new Date(2026, 9, 14);

test("a confirmed dialog gives the picked date", async () => {
  const pickedDate = new Date(2026, 9, 3);
  nativeDatePicker.open.mockResolvedValue({
    action: "dateSetAction",
    timestamp: pickedDate.getTime()
  });

  expect(await datePicker.pickDate({ date, maximumDate: date })).toEqual(pickedDate);
  expect(nativeDatePicker.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: date.getTime(), maximumDate: date.getTime() })
  );
});

test("a dismissed dialog gives no date", async () => {
  nativeDatePicker.open.mockResolvedValue({ action: "dismissedAction" });

  expect(await datePicker.pickDate({ date })).toBeNull();
});

test("a dialog that cannot open rejects", async () => {
  nativeDatePicker.open.mockRejectedValue(new Error("No Activity"));

  await expect(datePicker.pickDate({ date })).rejects.toThrow("No Activity");
});
