export const history = {
  title: "배달 기록",
  today: "오늘",
  dayTotals: "{{doneCount}}건 · {{fees}}",
  bundle: "묶음",
  state: {
    to_pickup: "픽업 중",
    to_delivery: "전달 중",
    done: "완료",
    cancelled: "취소",
    rejected: "받지 않음"
  },
  timedOut: "자동 종료",
  openGuidance: "길안내를 열어요",
  retention: "기록은 이 폰에 90일 동안 보관해요.",
  empty: {
    title: "아직 기록이 없어요",
    body: "배차를 수락하면 받은 주소가\n여기에 차례로 쌓여요."
  },
  loadFailed: "기록을 불러오지 못했어요",
  detail: {
    title: "배달 상세",
    notFound: "이 기록을 찾을 수 없어요",
    notFoundBody: "삭제했거나 90일이 지난 기록이에요."
  },
  uses: {
    title: "주소가 쓰인 곳",
    type: { navigation: "{{recipient}}에서 열었어요", transfer: "{{recipient}}에 보냈어요" },
    none: "내비 앱이나 다른 폰에 넘긴 적이 없어요.",
    noAddress: "저장된 주소가 없어요."
  },
  deletion: {
    title: "이 기록 삭제",
    question: "이 기록을 삭제할까요?",
    consequence: "주소와 사용 내역이 이 폰에서 지워지고, 되돌릴 수 없어요.",
    done: "기록을 삭제했어요"
  }
};
