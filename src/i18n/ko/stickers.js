export const stickers = {
  title: {
    switch: "앱 전환",
    scan: "주소 스캔",
    baemin_toggle: "배민 배차",
    coupang_toggle: "쿠팡이츠 배차",
    history: "오늘 주소",
    volume: "음량"
  },
  description: {
    switch: "배달 앱과 내비를 오가요",
    scan: "화면 속 주소를 등록해요",
    baemin_toggle: "신규 배차를 켜고 꺼요",
    coupang_toggle: "온라인 상태를 바꿔요",
    history: "받은 주소를 모아 봐요",
    volume: "미디어와 통화 음량"
  },
  preview: {
    title: "미리보기",
    label: "미리보기: {{titles}}",
    empty: "켜 둔 스티커가 없어요. 아래에서 켜 주세요.",
    paused: "홈에서 자동 길안내를 켜면 다른 앱 위에 떠요.",
    suspended: "접근성 권한을 다시 켤 때까지 회색으로 멈춰 있어요.",
    navigationPhone: "내비 폰에는 음량과 앱 스티커만 떠요."
  },
  reorder: { start: "순서 바꾸기", finish: "완료", up: "{{title}} 위로", down: "{{title}} 아래로" },
  uninstalled: "이 폰에서 삭제된 앱이에요",
  removeApp: "{{title}} 스티커 빼기",
  addApp: "앱 추가",
  appLimit: "앱은 {{maximum}}개까지 추가할 수 있어요. 안 쓰는 앱을 먼저 빼 주세요",
  picker: {
    search: "앱 이름으로 찾기",
    added: "추가됨",
    noMatchTitle: "찾는 앱이 없어요",
    noMatchBody: "이름을 확인하거나 앱을 먼저 설치해 주세요.",
    errorTitle: "앱 목록을 읽지 못했어요"
  },
  resetPositions: {
    title: "처음 위치로",
    description: "끌어서 옮긴 스티커와 진행 바",
    done: "처음 위치로 되돌렸어요"
  }
};
