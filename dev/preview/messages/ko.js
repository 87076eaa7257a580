export const ko = {
  title: "시뮬레이터",
  quickStart: {
    title: "곧장 체험하기",
    description: "배차를 받고 휴대폰에서 ‘배차수락’을 누르면 픽업지 안내가 바로 열려요.",
    send: "테스트 배차 받기",
    skipAndSend: "설정 건너뛰고 배차 받기"
  },
  tab: { delivery: "배달", phone: "휴대폰", other: "더 보기" },
  app: { gotjang: "곧장", agency: "배달대행 앱 (스캔용)" },
  deliveryApp: "배달 앱",
  openApp: "앱 열기",
  offer: {
    title: "배차 보내기",
    bundle: "2건 묶음",
    banner: "배너로",
    notification: "알림으로",
    unreadableFee: "배달료 없이"
  },
  job: {
    title: "상황 만들기",
    arrive: "목적지로 이동",
    cancel: "주문 취소",
    showNextJob: "다른 주문 보기",
    showIncome: "수입 화면",
    showChat: "채팅 화면",
    breakLayout: "화면에서 주소 숨기기"
  },
  airplaneMode: "비행기 모드",
  position: { title: "현재 위치", start: "출발 위치", noFix: "GPS 끊김" },
  permission: {
    title: "권한",
    accessibility: "접근성",
    overlay: "다른 앱 위에 표시",
    location: "위치",
    notifications: "알림",
    battery: "배터리 제한 없음"
  },
  installedApps: "설치된 앱",
  systemSettings: {
    title: "Android 설정",
    description: "곧장에 허용할 권한을 켜 주세요.",
    back: "곧장으로 돌아가기"
  },
  action: {
    openSecondPhone: { title: "두 번째 휴대폰 열기", description: "새 탭에서 따로 저장돼요" },
    addDemoData: { title: "예시 데이터 넣기", description: "배달 기록과 가계부를 채워요" },
    restart: { title: "곧장 다시 시작", description: "저장된 내용은 그대로 남아요" },
    reinstall: { title: "휴대폰 초기화", description: "처음 설치한 상태로 돌아가요" }
  },
  testLogin: "Google 테스트 계정",
  signIn: { title: "다음 로그인 결과", success: "성공", cancel: "취소", failure: "실패" },
  billing: {
    title: "구독 상태",
    server: "서버 기준",
    premium: "프리미엄",
    free: "무료",
    expired: "만료",
    unavailable: "확인 불가"
  }
};
