export const settings = {
  section: { guidance: "길안내", app: "앱" },
  navApp: {
    title: "내비 앱",
    installed: "설치됨",
    notInstalled: "설치 안 됨",
    missing: "{{app}} 앱이 이 폰에 없어요",
    install: "설치",
    storeUnavailable: "Play 스토어를 열지 못했어요. 스토어에서 직접 찾아 주세요."
  },
  vehicle: {
    title: "이동 수단",
    description: "내비 앱이 지원하면 이 수단에 맞는 길로 안내해요.",
    option: { motorcycle: "오토바이", bicycle: "자전거", walking: "도보", car: "자동차" }
  },
  autoStart: { title: "안내 시작 자동 누르기", description: "내비의 시작 버튼을 대신 눌러요" },
  jobBar: { title: "진행 바 표시", description: "내비 위에 완료 버튼을 띄워요" },
  phoneMode: {
    title: "폰 사용 방식",
    requirements:
      "폰 두 대는 프리미엄 기능이에요. 두 폰 모두 같은 Google 계정으로 로그인해 주세요.",
    option: {
      single: { label: "한 대", description: "배달 앱과 내비를 오가요" },
      dual_delivery: { label: "두 대 · 배달 폰", description: "이 폰으로 배차를 받아요" },
      dual_nav: { label: "두 대 · 내비 폰", description: "이 폰으로 길안내를 봐요" }
    }
  },
  privacyDescription: "주소 사용 내역과 삭제",
  permissions: { title: "권한", granted: "모두 켜짐", missing: "{{missingCount}}개 꺼짐" },
  language: { title: "언어", option: { system: "휴대폰 언어", ko: "한국어", en: "English" } },
  version: "버전"
};
