export const account = {
  signIn: {
    title: "로그인",
    heading: {
      signedOut: "Google 계정으로\n곧장 로그인하세요",
      expired: "로그인이 풀렸어요\n다시 로그인해 주세요",
      signedIn: "로그인했어요"
    },
    body: {
      signedOut: "기본 길안내와 가계부는\n로그인 없이도 쓸 수 있어요.",
      expired: "배달 기록과 아직 보내지 못한\n주소는 그대로 있어요.",
      signedIn: "폰 두 대로 쓰려면 다른 폰에서도\n같은 계정으로 로그인해 주세요."
    },
    benefits: {
      twoPhones: { title: "폰 두 대 연결", body: "같은 계정으로 내비 폰을 연결해요" },
      premium: { title: "프리미엄 이용", body: "폰을 바꿔도 그대로 이어져요" },
      privacy: { title: "이름과 이메일은 저장 안 해요", body: "계정 ID와 폰 이름으로 구별해요" }
    },
    action: "Google로 로그인",
    inProgress: "로그인하고 있어요",
    skip: "나중에 할게요",
    proceed: "계속하기",
    outcome: {
      cancelled: "로그인을 취소했어요. 언제든 다시 할 수 있어요.",
      offline: "서버에 연결하지 못했어요.\n인터넷을 확인하고 다시 시도해 주세요.",
      failed: "로그인하지 못했어요. 이 폰에 Google 계정이 있는지 확인하고 다시 시도해 주세요.",
      unavailable: "이 버전에서는 로그인할 수 없어요. 앱을 업데이트해 주세요."
    }
  },
  premium: {
    heading: {
      free: "손은 핸들에,\n나머지는 곧장이",
      active: "프리미엄 이용 중",
      expired: "프리미엄이 끝났어요"
    },
    status: {
      free: "무료로 이용 중",
      active: "프리미엄 이용 중",
      expired: "프리미엄이 끝났어요"
    },
    pitch: "프리미엄 혜택을 알아보세요",
    until: "{{date}}까지",
    endedOn: "{{date}}에 끝남",
    unlimited: "기간 제한 없음",
    features: {
      autoAccept: { title: "자동 수락", body: "원하는 금액만 바로 받아요" },
      twoPhones: { title: "폰 두 대로 쓰기", body: "배차는 배달 폰, 길안내는 내비 폰" },
      routeSort: { title: "최단 정렬", body: "가까운 순서로 정리해요" }
    },
    freeNote: "자동 길안내, 스티커, 가계부는 계속 무료예요.",
    expiredNote: "설정과 기록은 그대로 있어요.\n다시 시작하면 바로 이어서 쓸 수 있어요.",
    storeAction: {
      free: "Google Play에서 보기",
      active: "Google Play에서 관리",
      expired: "Google Play에서 보기"
    },
    signInAction: "로그인하고 시작하기",
    refresh: "이용 내역 다시 확인",
    refreshed: "이용 내역을 확인했어요",
    unavailable: {
      title: "이용 내역을 확인하지 못했어요",
      body: "인터넷을 확인하고 다시 시도해 주세요.",
      activeBody: "남은 기간 동안은 그대로 쓸 수 있어요."
    },
    storeFailed: "Google Play를 열지 못했어요. 설치되어 있는지 확인해 주세요."
  },
  section: {
    title: "계정",
    googleAccount: "Google 계정",
    signedOut: "폰 두 대와 프리미엄에 필요해요",
    signedIn: "로그인됨",
    expired: "다시 로그인해 주세요"
  },
  actions: {
    signOut: {
      label: "로그아웃",
      title: "로그아웃할까요?",
      message:
        "다른 폰과의 연결이 끊기고, 이 폰에서 프리미엄 기능이 멈춰요. 배달 기록과 가계부는 남아요.",
      done: "로그아웃했어요",
      failed: "로그아웃하지 못했어요. 인터넷을 확인하고 다시 시도해 주세요."
    },
    deleteAccount: {
      label: "계정 삭제",
      title: "계정을 삭제할까요?",
      message:
        "남은 프리미엄 기간이 사라지고 모든 폰에서 로그아웃돼요. 되돌릴 수 없어요. 이 폰의 배달 기록과 가계부는 남아요.",
      done: "계정을 삭제했어요",
      failed: "계정을 삭제하지 못했어요. 인터넷을 확인하고 다시 시도해 주세요."
    }
  },
  notices: {
    sessionExpired: "로그인이 풀렸어요. 곧장에서 다시 로그인해 주세요",
    premiumEnded: "프리미엄이 끝났어요. 자동 수락이 멈추고, 길안내는 배차를 받은 폰에서 열려요"
  }
};
