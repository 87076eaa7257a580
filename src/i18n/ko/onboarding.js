export const onboarding = {
  progress: "{{stepCount}}단계 중 {{stepNumber}}단계",
  next: "다음",
  safety: {
    title: "수락하면,\n곧장 길안내",
    body: "주소를 복사할 필요 없어요.\n배차를 받는 순간 내비가 열려요.",
    drivingTitle: "주행 중에는 조작하지 마세요",
    drivingBody: "안전한 곳에 멈춘 뒤 사용해 주세요",
    addressTitle: "주소는 세 곳에만 써요",
    addressBody: "길안내, 내 기기로 전송, 기록 보기",
    start: "확인하고 시작하기"
  },
  disclosure: {
    title: "접근성 권한은\n이렇게 써요",
    sheetTitle: "접근성 권한은 이렇게 써요",
    body: "곧장은 화면에 보이지 않을 때에도 접근성 서비스로 배달 앱 화면을 읽고 버튼을 눌러요.",
    topic: {
      reading: {
        title: "배달 앱 화면을 읽어요",
        body: "배민커넥트, 쿠팡이츠, 인성퀵의 주소, 배달료, 배차 알림을 읽어 길안내를 열고 이 폰에 기록해요."
      },
      scanning: {
        title: "누를 때만 읽어요",
        body: "주소 스캔은 지금 보는 앱의 화면을, 수입 가져오기는 배달 앱의 수입 화면을 읽어요."
      },
      pressing: {
        title: "켜 둔 기능만 대신 눌러요",
        body: "정한 금액에 따른 배차 열기·수락·거절, 스티커로 배차 켜고 끄기, 내비 화면의 안내 시작 버튼이에요."
      },
      geocoding: {
        title: "서버에는 길 이름만 보내요",
        body: "좌표를 찾으려고 지역과 길 이름을, 필요하면 약 10km 단위의 내 위치를 보내요. 건물 번호는 보내지 않고, 서버에 남기지 않아요."
      },
      transfer: {
        title: "주소는 내비와 내 폰으로만 가요",
        body: "목적지를 내비 앱에 넘겨요. 폰 두 대로 쓸 때는 암호화해서 곧장 서버를 거쳐 내비 폰에 보내요."
      }
    },
    withoutConsent:
      "동의하지 않아도 가계부는 쓸 수 있어요. 권한은 언제든 휴대폰 설정에서 끌 수 있어요.",
    agree: "동의",
    decline: "동의 안 함"
  },
  permissions: {
    title: "세 가지 권한이\n필요해요",
    body: "언제든 휴대폰 설정에서 끌 수 있어요.",
    granted: "허용됨",
    openSettings: "설정 열기",
    later: "나중에 할게요",
    finish: "확인",
    complete: "필요한 권한이 모두 켜져 있어요",
    missing_other: "권한 {{count}}개를 켜 주세요",
    recommended: "켜 두면 좋아요",
    settingsUnavailable: "설정을 열지 못했어요. 휴대폰 설정에서 곧장을 찾아 주세요.",
    accessibility: {
      title: "접근성",
      purpose: "배달 앱의 주소와 배달료를 읽어요",
      review: "안내 읽고 동의하기",
      directions: "‘설치된 앱’에서 곧장을 찾아 켜 주세요.",
      reconnect: "켜져 있지만 연결이 끊겼어요. 설정에서 곧장을 껐다가 다시 켜 주세요."
    },
    overlay: { title: "다른 앱 위에 표시", purpose: "내비를 열고 스티커를 띄워요" },
    location: {
      title: "위치",
      purpose: "동네 확인, 경로 정렬, 도착 확인",
      allow: "위치 허용하기",
      blocked: "앱 정보의 ‘권한’에서 위치를 허용해 주세요."
    },
    notifications: {
      title: "알림",
      purpose: "주소를 못 찾으면 알려 드려요",
      denied: "알림은 휴대폰 설정에서 켤 수 있어요"
    },
    battery: { title: "배터리 제한 없음", purpose: "운행 중에 꺼지지 않게 해요" }
  },
  help: {
    restricted: {
      title: "스위치가 잠겨 있나요?",
      body: "Play 스토어 밖에서 설치하면 Android 13부터 접근성 스위치가 잠겨요.",
      step1: "접근성 설정에서 곧장을 한 번 누르고, ‘제한된 설정’ 창을 닫아요.",
      step2: "앱 정보 오른쪽 위 메뉴에서 ‘제한된 설정 허용’을 눌러요.",
      step3: "접근성 설정으로 돌아가 곧장을 켜요.",
      action: "앱 정보 열기"
    },
    battery: {
      title: "배터리 제한 풀기",
      body: "절전 기능이 운행 중에 곧장을 끌 수 있어요.",
      step1: "배터리 설정에서 ‘모든 앱’을 골라 곧장을 찾아요.",
      step2: "‘제한 없음’이나 ‘최적화 안 함’을 골라요.",
      step3: "갤럭시라면 ‘절전 예외 앱’에도 곧장을 추가해요.",
      action: "배터리 설정 열기"
    }
  },
  navigation: { title: "어떤 내비로\n안내할까요?", body: "배차를 수락하면 이 앱이 열려요." },
  phoneMode: {
    title: "폰은 몇 대로\n운행하세요?",
    body: "설정에서 언제든 바꿀 수 있어요.",
    finish: "운행 시작하기",
    pair: "폰 연결하러 가기"
  }
};
