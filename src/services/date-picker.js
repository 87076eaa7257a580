import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

export const datePicker = {
  /** Resolves to null when the dialog is dismissed. */
  pickDate: ({ date, maximumDate }) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: "date",
        value: date,
        maximumDate,
        onValueChange: (event, pickedDate) => resolve(pickedDate),
        onDismiss: () => resolve(null),
        onError: reject
      });
    })
};
