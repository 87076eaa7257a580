export const route = {
  title: "오늘 경로",
  empty: {
    title: "오늘 들를 곳이 없어요",
    body: "배차를 수락하면 지도에 바로 떠요.",
    finished_other: "{{count}}곳을 다녀왔어요. 수고했어요.",
    navigationPhone: "경로는 배달 폰에서 정해요."
  },
  map: {
    fit: "전체 경로 보기",
    showFinished: "다녀온 곳 표시",
    position: "내 위치",
    plain: "지도 없이 위치만 표시",
    offline: "오프라인 · 위치만 표시",
    improve: "지도 개선하기",
    pin: "핀: {{stop}}"
  },
  sheet: { expand: "목록 펼치기", collapse: "목록 접기", finished: "다녀온 곳" },
  summary: {
    straightDistance: "직선 {{distance}}",
    tapHint: "핀을 눌러 순서를 바꿀 수 있어요",
    oneStop: "마지막 한 곳이에요",
    sorted: "내 위치를 기준으로 정렬했어요",
    sortedFromFirstStop: "내 위치를 몰라 1번부터 정렬했어요",
    noPosition: "내 위치를 몰라 1번부터 계산해요",
    changed: "출발하면 이 순서로 안내해요",
    running: "순서대로 안내하고 있어요",
    tapping: "{{number}}번째로 갈 곳은?",
    tappingHint: "핀이나 목록을 차례로 눌러 주세요",
    pickupFirst: "픽업을 먼저 골라 주세요"
  },
  stop: {
    number: "{{number}}번",
    unordered: "순서 미정",
    unplaced: "위치 미확인",
    pending: "주소 대기 중",
    open: "{{address}} 길안내",
    tapHint: "다음 순서로 정해요"
  },
  unplaced: {
    offline_other: "{{count}}곳은 연결되면 지도에 표시해요",
    online_other: "{{count}}곳은 위치를 못 찾아 주소로 안내해요"
  },
  suggestion: { message: "직선 {{distance}} 더 짧은 순서가 있어요", apply: "적용" },
  action: {
    sort: "최단 정렬",
    start: "출발",
    stop: "끝내기",
    undo: "되돌리기",
    done: "완료"
  },
  premium: {
    title: "최단 정렬은 프리미엄 기능이에요",
    message:
      "픽업을 전달보다 앞에 두면서 가까운 순서로 한 번에 정리해요. 핀을 눌러 직접 정하는 건 무료예요.",
    open: "프리미엄 보기"
  }
};
