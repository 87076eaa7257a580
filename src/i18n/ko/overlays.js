export const overlays = {
  suspendedSticker: "{{title}}, 멈춤. 눌러서 접근성 권한 켜기",
  dispatch: {
    app: { baemin: "배민", coupang: "쿠팡" },
    badge: { on: "ON", off: "OFF", unknown: "?", changing: "•••" },
    state: { on: "켜짐", off: "꺼짐", unknown: "아직 확인 못 함", changing: "바꾸는 중" },
    result: {
      on: "{{app}} 배차가 켜져 있어요",
      off: "{{app}} 배차가 꺼져 있어요",
      offerOpen: "{{app}} 배차 요청에 먼저 답해 주세요",
      notFound: "{{app}} 배차 버튼을 찾지 못했어요. 직접 눌러 주세요",
      unverified: "{{app}} 배차가 바뀌었는지 알 수 없어요. 직접 확인해 주세요"
    }
  },
  jobBar: { noAddress: "주소 대기 중", finished: "배달을 마쳤어요" },
  history: {
    title: "오늘 받은 주소",
    emptyTitle: "아직 받은 주소가 없어요",
    emptyBody: "배차를 수락하거나 주소를 스캔하면\n여기에 모여요."
  },
  scan: {
    foundCount_other: "{{count}}곳 찾음",
    selectTitle: "갈 주소를 눌러 주세요",
    confirmTitle: "이 주소가 맞나요?",
    confirm: { pickup: "픽업지로", delivery: "전달지로" },
    next: "다음 주소",
    emptyTitle: "이 화면에는 주소가 없어요",
    emptyBody: "건물 번호까지 보이는 화면에서\n다시 스캔해 주세요.",
    unreadable: "이 화면은 읽을 수 없어요. 주소가 보이는 화면에서 다시 눌러 주세요"
  },
  volume: {
    stream: { media: "미디어", call: "통화" },
    level: "{{name}} 음량 {{maxIndex}}단계 중 {{index}}",
    lower: "{{name}} 음량 줄이기",
    raise: "{{name}} 음량 키우기",
    refused: "음량을 바꾸지 못했어요. 곧장을 한 번 열었다가 다시 해 주세요"
  }
};
