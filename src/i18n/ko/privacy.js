export const privacy = {
  title: "개인정보",
  notCollected: "메시지, 채팅, 연락처, 금융 정보, 비밀번호는 수집하지 않아요.",
  stored: {
    title: "이 폰에 저장된 주소",
    count_other: "{{formattedCount}}곳",
    retention: "받은 지 90일이 지나면 자동으로 지워요.",
    lastExpiry: "지금 있는 주소는 {{date}}까지 모두 지워져요.",
    streets_other: "빠른 안내를 위해 저장한 길 {{count}}개의 좌표도 함께 지워요."
  },
  section: {
    uses: "주소는 세 곳에만 써요",
    reading: "읽는 것과 남기는 것",
    controls: "끄기와 삭제"
  },
  topic: {
    navigation: { title: "길안내", body: "내비 앱에 목적지로 넘겨요." },
    transfer: { title: "내 기기로 전송", body: "암호화해서 보내고, 연결된 내비 폰에서만 열려요." },
    history: { title: "기록 보기", body: "이 폰에만 두고, 백업하지 않아요." },
    screens: {
      title: "배달 앱 화면만 읽어요",
      body: "운행 중이거나 수입을 가져올 때 읽어요. 내비는 시작 버튼을 찾는 동안만, 다른 앱은 주소 스캔을 누를 때 한 번만 읽어요."
    },
    kept: {
      title: "건물 번호까지만 남겨요",
      body: "동·호수, 현관 비밀번호, 전화번호, 이름, 요청 사항은 바로 버려요."
    },
    server: {
      title: "서버는 길 이름만 알아요",
      body: "좌표를 찾을 때 지역과 길 이름을, 필요하면 약 10km 단위의 내 위치를 보내요. 서버에는 남지 않아요."
    }
  },
  revoke: { title: "접근성 권한 끄기", body: "설정에서 곧장을 끄면 읽기를 멈춰요" },
  deleteOne: { title: "배달 한 건 삭제", body: "기록에서 골라 지워요" },
  deletion: {
    addresses: {
      title: "주소 모두 삭제",
      summary: "가계부와 설정은 남아요",
      question: "주소를 모두 삭제할까요?",
      consequence:
        "진행 중인 배달과 지난 배달 기록이 모두 지워지고, 되돌릴 수 없어요. 가계부와 설정은 남아요.",
      done: "주소를 모두 삭제했어요"
    },
    everything: {
      title: "모든 데이터 삭제",
      summary: "처음 설치한 상태로 돌아가요",
      question: "모든 데이터를 삭제할까요?",
      consequence:
        "이 폰의 배달 기록, 가계부, 설정이 모두 지워지고 로그아웃돼요. 되돌릴 수 없어요. 계정은 설정에서 따로 삭제할 수 있어요.",
      done: "모든 데이터를 삭제했어요"
    }
  },
  deletionFailed: "다 지우지 못했어요. 잠시 뒤 다시 시도해 주세요."
};
