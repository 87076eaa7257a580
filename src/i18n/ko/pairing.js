export const pairing = {
  title: "폰 두 대로 쓰기",
  role: { delivery: "배달 폰", nav: "내비 폰" },
  thisPhone: "이 폰",
  facts: {
    account: { title: "같은 Google 계정", body: "두 폰 모두 로그인해 주세요" },
    encryption: { title: "주소는 암호화해서 보내요", body: "연결된 내비 폰에서만 열려요" }
  },
  requirement: {
    heading: "배차는 배달 폰에서,\n길안내는 내비 폰에서",
    signIn: { body: "두 폰을 연결하려면 먼저 로그인해 주세요.", action: "로그인하기" },
    premium: { body: "프리미엄에서 쓸 수 있는 기능이에요.", action: "프리미엄 알아보기" }
  },
  code: {
    heading: "내비 폰에\n이 번호를 입력하세요",
    expiredHeading: "번호가 만료됐어요\n새 번호를 받으세요",
    failedHeading: "연결 번호를\n받지 못했어요",
    label: "연결 번호 {{digits}}",
    loading: "번호를 받고 있어요",
    remaining: "{{time}} 남음",
    expired: "만료됨",
    renew: "새 번호 받기"
  },
  entry: {
    heading: "배달 폰에 뜬\n번호를 입력하세요",
    label: "연결 번호 6자리",
    hint: "배달 폰에서 ‘폰 두 대로 쓰기’를 열면 번호가 떠요",
    action: "연결하기",
    inProgress: "연결하고 있어요",
    remainingAttempts_other: "{{count}}번 더 틀리면 10분 동안 잠겨요.",
    lockedHeading: "번호를 5번 틀려서\n입력이 잠겼어요",
    lockedRemaining: "{{time}} 뒤에 다시 입력"
  },
  failure: {
    wrongCode: {
      title: "번호가 틀렸거나 만료됐어요",
      body: "배달 폰의 번호를 다시 확인해 주세요."
    },
    differentAccount: {
      title: "두 폰의 계정이 달라요",
      body: "같은 Google 계정으로 로그인해 주세요."
    },
    offline: { title: "서버에 연결하지 못했어요", body: "인터넷을 확인하고 다시 시도해 주세요." },
    failed: { title: "지금은 처리할 수 없어요", body: "잠시 뒤에 다시 시도해 주세요." }
  },
  paired: {
    heading: "{{name}}에\n연결됐어요",
    unreachableHeading: "{{name}}에\n연결할 수 없어요",
    openHome: "홈으로 가기",
    explanation: {
      delivery: "길안내는 내비 폰에서 열려요",
      nav: "길안내는 이 폰에서 열려요"
    },
    unused: "지금은 두 폰을 함께 쓰지 않아요",
    resume: "폰 두 대로 쓰기 켜기",
    replace: "다른 폰 연결",
    replaceNote: "새 폰을 연결하면\n{{name}} 연결은 끊겨요.",
    unpair: "연결 끊기",
    unpairTitle: "연결을 끊을까요?",
    unpairMessage: "{{name}}에서도 연결이 끊겨요. 길안내는 배차를 받은 폰에서 열려요."
  },
  link: {
    connecting: "연결 중",
    connected: "연결됨",
    offline: "오프라인",
    partnerOffline: "응답 없음",
    unused: "사용 안 함"
  },
  warning: {
    offline: {
      delivery: { title: "이 폰이 오프라인이에요", body: "다시 연결되면 주소를 바로 보내요." },
      nav: { title: "이 폰이 오프라인이에요", body: "다시 연결되면 주소를 바로 받아요." }
    },
    partnerOffline: {
      delivery: {
        title: "내비 폰이 응답하지 않아요",
        body: "인터넷과 운행 스위치를 확인해 주세요."
      },
      nav: {
        title: "배달 폰이 응답하지 않아요",
        body: "인터넷과 운행 스위치를 확인해 주세요."
      }
    }
  },
  row: {
    pitch: "내비는 다른 폰에서",
    notPaired: "아직 연결한 폰이 없어요",
    pairedWith: "{{name}}에 연결됨"
  },
  transfer: {
    queued: { title: "전송 대기 중", body: "연결되면 {{name}}에 바로 보내요" },
    sent: { title: "주소를 보냈어요", body: "{{name}}에서 아직 받지 않았어요" },
    delivered: { title: "내비 폰이 받았어요", body: "{{name}}에 전송 완료" },
    expired: { title: "내비 폰에 보내지 못했어요", body: "30분이 지나 전송을 취소했어요" },
    guideHere: "이 폰에서 길안내 열기",
    signInTitle: "다시 로그인해 주세요",
    signInBody: "그때까지 길안내는 이 폰에서 열려요.",
    signInAction: "로그인"
  },
  navigationPhone: {
    waiting: {
      title: "배달 폰을 기다리고 있어요",
      body: "배차를 수락하면 여기서 길안내가 열려요."
    },
    paused: { title: "길안내를 쉬고 있어요", body: "위의 스위치를 켜면 길안내가 자동으로 열려요." },
    notPaired: {
      title: "배달 폰을 연결해 주세요",
      body: "연결하면 이 폰에서 길안내가 열려요.",
      action: "배달 폰 연결하기"
    },
    signIn: {
      title: "다시 로그인해 주세요",
      body: "로그인해야 배달 폰의 주소를 받을 수 있어요.",
      action: "로그인하기"
    },
    premium: {
      title: "프리미엄이 끝났어요",
      body: "지금은 배달 폰에서 길안내가 열려요.",
      action: "프리미엄 알아보기"
    },
    addressPending: "주소를 기다리고 있어요",
    receivedAt: "{{time}} 받음",
    openGuidance: "길안내 열기"
  },
  notices: {
    unpaired: "다른 폰과의 연결이 끊겼어요",
    updateExpired: "30분 동안 내비 폰에 보내지 못한 주소를 지웠어요",
    guidingHereAfterPremium: "프리미엄이 끝나서 이 폰에서 길안내를 열어요",
    guidingHereAfterUnpairing: "내비 폰과 연결이 끊겨서 이 폰에서 길안내를 열어요",
    stopEnded: "이 배달은 끝났어요. 길안내를 꺼도 돼요",
    receivedTooLate: "30분이 지난 주소라 열지 않았어요. 계속되면 두 폰의 시계를 확인해 주세요",
    unreadableUpdate: "받은 주소를 확인할 수 없어 열지 않았어요. 배달 폰에서 다시 보내 주세요"
  }
};
