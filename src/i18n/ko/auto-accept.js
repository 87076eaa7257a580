export const autoAccept = {
  title: "자동 수락",
  pitch: "원하는 금액만 받아요",
  summary: "{{app}} {{min}}~{{max}}원",
  turnOn: "켜기",
  options: {
    enabled: {
      title: "자동 수락 사용",
      subtitle: "범위 안이면 바로 받아요",
      reminder: "확인 없이 수락돼요. 자동 수락과 거절은 배달 앱 약관에 따라 제한받을 수 있어요.",
      question: "자동 수락을 켤까요?",
      warning:
        "범위 안의 배차는 묻지 않고 바로 수락돼요. 배달 앱이 자동화 도구를 쓰는 계정을 제한할 수 있어요. 저장을 누르면 시작돼요."
    },
    autoReject: {
      title: "범위 밖 배차 자동 거절",
      subtitle: "끄면 직접 고를 수 있어요",
      reminder: "최대 금액보다 비싼 배차도 거절돼요. 거절하면 수락률이 내려가요.",
      question: "자동 거절을 켤까요?",
      warning:
        "최소 금액보다 싼 배차는 물론, 최대 금액보다 비싼 배차도 거절돼요. 거절할 때마다 수락률이 내려가서 미션과 프로모션을 놓칠 수 있어요."
    }
  },
  range: {
    single: "한 건 배달료",
    bundle: "묶음 배달료 합계",
    min: "{{title}} 최소",
    max: "{{title}} 최대",
    unit: "원",
    minAboveMax: "최소 금액이 최대 금액보다 커요"
  },
  decisions: {
    title: "최근 처리",
    empty: "배차가 오면 어떻게 처리했는지 여기에 남아요.",
    results: {
      accepted: "수락",
      rejected: "거절",
      ignored: "그대로 둠",
      unreadable: "배달료나 버튼을 못 읽음",
      notOpened: "배차를 열지 못함",
      noEffect: "눌렀지만 반응 없음",
      unconfirmed: "눌렀지만 확인 안 됨"
    },
    feePositions: { inRange: "범위 안", belowMin: "최소 미만", aboveMax: "최대 초과" }
  },
  premium: {
    title: "원하는 금액만, 손대지 않고",
    body: "자동 수락은 프리미엄 기능이에요.",
    action: "프리미엄 알아보기",
    benefits: {
      ranges: { title: "앱마다 따로 정해요", subtitle: "배민과 쿠팡이츠, 한 건과 묶음 배달료" },
      certainty: { title: "확실할 때만 눌러요", subtitle: "배달료를 못 읽으면 알려만 줘요" }
    }
  },
  notices: {
    saved: "저장했어요",
    turnedOff: "자동 수락을 껐어요",
    accepted: "{{app}} {{fee}} 배차를 수락했어요",
    rejected: "{{app}} {{fee}} 배차는 범위 밖이라 거절했어요",
    ignored: "{{app}} {{fee}} 배차는 범위 밖이라 그대로 뒀어요",
    unreadable: "{{app}} 배차의 배달료나 버튼을 읽지 못했어요. 직접 골라 주세요",
    notOpened: "{{app}} 배차를 열지 못했어요. 직접 열어 주세요",
    noEffect: "{{app}} {{fee}} 배차를 눌렀지만 처리되지 않았어요. 직접 확인해 주세요",
    unconfirmed: "{{app}} {{fee}} 배차가 처리됐는지 확인하지 못했어요. 직접 확인해 주세요"
  }
};
