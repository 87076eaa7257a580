export const forms = {
  required: "Enter a number",
  notNumber: "Use digits only",
  negative: "Leave out the minus sign",
  misplacedComma: "Commas go every three digits",
  notInteger: "Enter a whole number, without a decimal point",
  tooManyDecimals: "Use at most {{fractionDigits}} decimal places",
  outOfRange: "Enter a number from {{min}} to {{max}}",
  discard: {
    title: "Discard your changes?",
    message: "What you entered won't be saved.",
    confirm: "Discard",
    cancel: "Keep editing"
  }
};
