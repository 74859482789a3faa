export const notification = {
  title: '알림',
  channelName: '견적·메시지·작업 소식',
  yesterday: '어제',
  unread: '안 읽음',
  markAllRead: '모두 읽음으로 표시',
  emptyTitle: '아직 알림이 없어요',
  emptyBody: {
    customer: '견적이나 메시지가 오면 여기에 모아 드려요.',
    pro: '근처 요청이나 메시지가 오면 여기에 모아 드려요.',
  },
  prompt: {
    title: {
      quotes: '견적이 오면 알려 드릴까요?',
      requests: '새 요청을 바로 알려 드릴까요?',
      messages: '답장이 오면 알려 드릴까요?',
      settings: '아직 알림을 켜지 않았어요',
    },
    body: '앱을 닫아 두어도 놓치지 않아요.',
    deniedTitle: '휴대폰에서 알림이 꺼져 있어요',
    deniedBody: '새 소식은 앱의 알림 목록에서 계속 볼 수 있어요.',
    enable: '알림 켜기',
    later: '나중에',
  },
  errors: {},
};
