export const home = {
  masterSwitch: "자동 길안내",
  status: { running: "운행 중", suspended: "권한 필요", paused: "쉬는 중" },
  waiting: { title: "진행 중인 배달이 없어요", body: "배차를 수락하면 여기에 바로 떠요." },
  paused: {
    title: "잠시 쉬고 있어요",
    body: "쉬는 동안에는 배차를 읽지 않아요.",
    resume: "운행 시작"
  },
  openApp: "{{app}} 열기",
  reopenGuidance: "길안내 다시 열기",
  typeAddress: "주소 직접 입력",
  straightDistance: "직선 {{distance}}",
  pickedUp: "픽업함",
  addressLater: "주소가 뜨면 채워져요",
  missingAddress: {
    pending: { title: "주소를 기다리고 있어요", body: "배달 앱에 뜨면 바로 안내해요." },
    unscanned: { title: "주소를 스캔해 주세요", body: "스캔 스티커로 등록할 수 있어요." },
    notFound: { title: "주소를 찾지 못했어요", body: "배달 앱에서 스캔해 주세요." }
  },
  finished: "배달을 마쳤어요",
  upcoming: { title: "다음 순서", hint: "이 배달부터 진행해요" },
  stats: { done: "오늘 완료", doneCount: "{{doneCount}}건", fees: "오늘 배달료" },
  todayAddresses: "오늘 받은 주소",
  menu: {
    title: "배달 관리",
    noAddress: "아직 주소가 없어요",
    finish: "배달 끝내기",
    finishDescription: "전달까지 마친 것으로 기록해요",
    cancel: "배달 취소",
    cancelDescription: "곧장에서만 취소돼요"
  },
  cancellation: {
    title: "이 배달을 취소할까요?",
    message: "곧장의 안내만 끝나요.\n배차 취소는 배달 앱에서 따로 해 주세요.",
    keep: "계속 진행"
  },
  addressForm: {
    title: { pickup: "픽업지 주소 수정", delivery: "전달지 주소 수정" },
    label: "도로명 또는 지번 주소",
    placeholder: "강남구 테헤란로 152",
    hint: "건물 번호까지만 저장해요.",
    recognized: "저장할 주소: {{address}}",
    invalid: "주소를 알아보지 못했어요. ‘테헤란로 152’나 ‘역삼동 737’처럼 번호까지 적어 주세요."
  },
  blockedStop: {
    title: "내비 앱을 골라 주세요",
    notInstalled: "{{app}} 앱이 이 폰에 없어요.",
    unsupported: "{{app}} 앱에서 이 주소를 열지 못했어요.",
    open: "이 앱으로 바꾸고 길안내",
    install: "Play 스토어에서 설치"
  }
};
