import type { LocalizedText } from '../core';
import type { NotificationKind } from './types';

interface EventDefinition {
  kind: NotificationKind;
  /** The kind of document that the notification's `ref_id` names. */
  target: 'request' | 'quote' | 'job' | 'order' | 'thread' | 'pro';
  /** The title of both the push and the list entry. */
  title: LocalizedText;
}

const EVENTS = {
  request_nearby: {
    kind: 'new_request',
    target: 'request',
    title: { ko: '근처에 새 요청이 올라왔어요', en: 'There is a new request nearby' },
  },
  request_expired: {
    kind: 'job_update',
    target: 'request',
    title: { ko: '요청 기간이 끝났어요', en: 'Your request has expired' },
  },
  quote_received: {
    kind: 'new_quote',
    target: 'quote',
    title: { ko: '새 견적이 도착했어요', en: 'You have a new quote' },
  },
  quote_accepted: {
    kind: 'quote_accepted',
    target: 'quote',
    title: {
      ko: '고객님이 견적을 골랐어요. 결제를 기다리고 있어요',
      en: 'Your quote was accepted and awaits payment',
    },
  },
  quote_declined: {
    kind: 'job_update',
    target: 'quote',
    title: { ko: '이번 견적은 마감됐어요', en: 'Your quote was not chosen' },
  },
  acceptance_reverted: {
    kind: 'payment_update',
    target: 'quote',
    title: {
      ko: '결제가 되지 않아 견적 수락이 취소됐어요',
      en: 'The acceptance was undone because it was not paid',
    },
  },
  payment_refunded: {
    kind: 'payment_update',
    target: 'request',
    title: { ko: '결제 금액을 환불했어요', en: 'Your payment was refunded' },
  },
  job_created: {
    kind: 'payment_update',
    target: 'job',
    title: { ko: '결제가 끝나 작업이 확정됐어요', en: 'Payment is complete and the job is booked' },
  },
  job_visit_set: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '방문 일정이 정해졌어요', en: 'The visit time is set' },
  },
  job_started: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '기사님이 작업을 시작했어요', en: 'The electrician has started work' },
  },
  job_finished: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '작업이 끝났어요. 확인해 주세요', en: 'The work is finished. Please check it' },
  },
  job_approval_reminder: {
    kind: 'job_update',
    target: 'job',
    title: {
      ko: '24시간 뒤에 자동으로 완료 승인돼요',
      en: 'The job will be approved automatically in 24 hours',
    },
  },
  job_completed: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '작업이 완료 승인됐어요', en: 'The job was approved' },
  },
  job_cancelled: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '작업이 취소됐어요', en: 'The job was canceled' },
  },
  job_disputed: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '작업에 문제가 접수됐어요', en: 'A problem was reported on the job' },
  },
  dispute_resolved: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '접수한 문제의 처리 결과가 나왔어요', en: 'There is a decision on the reported problem' },
  },
  review_received: {
    kind: 'job_update',
    target: 'job',
    title: { ko: '새 후기가 도착했어요', en: 'You have a new review' },
  },
  payout_paid: {
    kind: 'payment_update',
    target: 'job',
    title: { ko: '정산금을 보내 드렸어요', en: 'Your payout was sent' },
  },
  order_paid: {
    kind: 'order_update',
    target: 'order',
    title: { ko: '주문이 접수됐어요', en: 'Your order is confirmed' },
  },
  order_shipped: {
    kind: 'order_update',
    target: 'order',
    title: { ko: '자재를 발송했어요', en: 'Your order has shipped' },
  },
  order_delivered: {
    kind: 'order_update',
    target: 'order',
    title: { ko: '자재가 도착했어요', en: 'Your order was delivered' },
  },
  order_cancelled: {
    kind: 'order_update',
    target: 'order',
    title: { ko: '주문이 취소됐어요', en: 'Your order was canceled' },
  },
  order_refunded: {
    kind: 'payment_update',
    target: 'order',
    title: { ko: '주문 금액을 환불했어요', en: 'Your order was refunded' },
  },
  message_received: {
    kind: 'new_message',
    target: 'thread',
    title: { ko: '새 메시지가 왔어요', en: 'You have a new message' },
  },
  pro_verified: {
    kind: 'verification',
    target: 'pro',
    title: { ko: '기사님 인증이 끝났어요', en: 'You are verified' },
  },
  pro_rejected: {
    kind: 'verification',
    target: 'pro',
    title: { ko: '인증 서류를 다시 확인해 주세요', en: 'Your documents need another look' },
  },
  pro_suspended: {
    kind: 'verification',
    target: 'pro',
    title: { ko: '기사님 활동이 정지됐어요', en: 'Your professional account is suspended' },
  },
  pro_restored: {
    kind: 'verification',
    target: 'pro',
    title: { ko: '다시 견적을 보낼 수 있어요', en: 'You can send quotes again' },
  },
} satisfies Record<string, EventDefinition>;

export type NotificationEvent = keyof typeof EVENTS;

export const NOTIFICATION_EVENTS: Record<NotificationEvent, EventDefinition> = EVENTS;
