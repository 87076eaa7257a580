export const forms = {
  required: "숫자를 입력해 주세요",
  notNumber: "숫자만 입력해 주세요",
  negative: "빼기 기호 없이 입력해 주세요",
  misplacedComma: "쉼표는 세 자리마다 찍어 주세요",
  notInteger: "소수점 없이 입력해 주세요",
  tooManyDecimals: "소수점 아래 {{fractionDigits}}자리까지 입력할 수 있어요",
  outOfRange: "{{min}}부터 {{max}}까지 입력할 수 있어요",
  discard: {
    title: "저장하지 않고 나갈까요?",
    message: "입력한 내용이 사라져요.",
    confirm: "나가기",
    cancel: "계속 입력"
  }
};
