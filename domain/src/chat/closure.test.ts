import { expect, test } from 'vitest';

import { getChatClosure } from './closure';

const NOW = 1_000_000;
const THREAD = { customer_name: '김**', pro_name: '밝은전기', blocker_ids: [] };
const OPEN_STATE = {
  thread: THREAD,
  request: { status: 'quoted', expires_at: NOW + 1 },
  quote: { status: 'sent' },
  job: null,
  pro: { status: 'verified' },
};

const createRequestState = (status, quoteStatus, expiresAt = NOW + 1) => ({
  request: { status, expires_at: expiresAt },
  quote: { status: quoteStatus },
});
const createJobState = (requestStatus, closesAt) => ({
  ...createRequestState(requestStatus, 'accepted', 0),
  job: { chat_closes_at: closesAt },
});

test.each([
  ['a sent quote', {}],
  ['a withdrawn quote, which can be replaced', createRequestState('quoted', 'withdrawn')],
  ['an expired quote on an open request', createRequestState('quoted', 'expired')],
  ['an unpaid acceptance of another quote', createRequestState('accepted', 'sent', 0)],
  ['an active job', createJobState('paid', null)],
  ['the last millisecond after completion', createJobState('completed', NOW + 1)],
  ['a refunded job, whose request is cancelled', createJobState('cancelled', NOW + 1)],
  [
    'the disputed job of a suspended professional',
    { ...createJobState('paid', null), pro: { status: 'suspended' } },
  ],
  ['documents that have not loaded', { request: null, quote: null, pro: null }],
])('a thread is writable with %s', (_name, changes) => {
  expect(getChatClosure({ ...OPEN_STATE, ...changes }, NOW)).toBeNull();
});

test.each([
  ['chat_period_ended', 'the closing time of the job', createJobState('completed', NOW)],
  ['chat_request_cancelled', 'a cancelled request', createRequestState('cancelled', 'declined')],
  ['chat_request_expired', 'an expired request', createRequestState('expired', 'expired')],
  [
    'chat_request_expired',
    'a deadline that the sweep has not reached',
    createRequestState('quoted', 'sent', NOW),
  ],
  ['chat_quote_declined', 'a declined quote', { request: null, quote: { status: 'declined' } }],
  ['chat_quote_declined', "a withdrawn quote beside another's job", createRequestState('paid', 'withdrawn')],
  ['chat_pro_suspended', 'a suspended professional', { pro: { status: 'suspended' } }],
  [
    'chat_blocked',
    'a block during a job',
    { ...createJobState('paid', null), thread: { ...THREAD, blocker_ids: ['a'] } },
  ],
  ['chat_party_deleted', 'a deleted account', { thread: { ...THREAD, customer_name: null } }],
])('a thread is read-only with %s after %s', (closure, _name, changes) => {
  expect(getChatClosure({ ...OPEN_STATE, ...changes }, NOW)).toBe(closure);
});
