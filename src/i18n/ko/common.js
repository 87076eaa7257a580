export const common = {
  appName: "곧장",
  deliveryApp: { baemin: "배민커넥트", coupang: "쿠팡이츠", insung: "인성퀵", scan: "주소 스캔" },
  deliveryAppShort: { baemin: "배민", coupang: "쿠팡이츠", insung: "인성퀵", scan: "스캔" },
  navApp: { kakaonavi: "카카오내비", tmap: "티맵", naver: "네이버 지도", kakaomap: "카카오맵" },
  leg: { pickup: "픽업", delivery: "전달" },
  legPlace: { pickup: "픽업지", delivery: "전달지" },
  legInProgress: { pickup: "픽업 가는 중", delivery: "전달 가는 중" },
  completeLeg: { pickup: "픽업 완료", delivery: "전달 완료" },
  action: {
    back: "뒤로",
    cancel: "취소",
    close: "닫기",
    delete: "삭제",
    dismissNotice: "알림 닫기",
    retry: "다시 시도",
    save: "저장"
  },
  off: "꺼짐",
  premium: "프리미엄",
  loading: "불러오고 있어요",
  orderCount_other: "{{count}}건",
  stopCount_other: "{{count}}곳",
  tab: { index: "홈", route: "경로", ledger: "가계부", stickers: "스티커", settings: "설정" },
  permissionBanner: {
    fix: "해결",
    accessibility: { title: "접근성 권한이 꺼졌어요", body: "자동 길안내가 멈춘 상태예요" },
    connection: { title: "접근성 연결이 끊겼어요", body: "권한을 껐다가 다시 켜 주세요" },
    overlay: { title: "표시 권한이 꺼졌어요", body: "다른 앱 위에 띄울 수 없어요" },
    location: { title: "위치 권한이 꺼졌어요", body: "도착 확인이 멈춘 상태예요" }
  },
  renderError: {
    title: "화면을 표시하지 못했어요",
    body: "자동 길안내는 계속 작동하고,\n기록도 그대로 있어요."
  }
};
