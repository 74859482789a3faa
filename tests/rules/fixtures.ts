/** Each identity's name is also its uid. `deleted` has a valid token and no profile. */
export const ROLES_BY_IDENTITY = {
  signed_out: null,
  owner: 'customer',
  other_customer: 'customer',
  quoting_pro: 'pro',
  chosen_pro: 'pro',
  declined_pro: 'pro',
  unverified_pro: 'pro',
  operator: 'operator',
  deleted: 'operator',
};

export const MEMBERS = Object.keys(ROLES_BY_IDENTITY).filter(
  (name) => !['signed_out', 'deleted'].includes(name),
);

export const SERVER_ONLY_COLLECTIONS = [
  'rate_limits',
  'sign_in_codes',
  'payment_windows',
  'retained_suspensions',
  'stock_adjustments',
  'media',
  'media_blobs/first/chunks',
  'users/owner/blockers',
];

const NAME = { ko: '망원동', en: 'Mangwon-dong' };

export const ADDRESS = {
  id: 'home',
  district: { code: '1144012300', name: NAME, short_name: NAME },
  street: '망원로 1',
  unit: '502호',
  lat: 37.55,
  lng: 126.9,
  is_approximate: false,
  used_at: 1,
};

function createUser(id) {
  const notification_preferences = { quotes: true, messages: true, progress: true };
  return {
    id,
    role: ROLES_BY_IDENTITY[id],
    display_name: id,
    language: 'ko',
    push_token: null,
    notification_preferences,
  };
}

function createRequest(id, proIds, job) {
  const parties = { request_id: id, customer_id: 'owner' };
  return {
    [`requests/${id}`]: { customer_id: 'owner', quoted_pro_ids: proIds },
    [`requests/${id}/private/contact`]: { address: ADDRESS },
    ...(job && { [`jobs/${id}`]: { ...parties, pro_id: 'chosen_pro', ...job } }),
    ...Object.assign(
      {},
      ...proIds.map((proId) => ({
        [`quotes/${id}-${proId}`]: { ...parties, pro_id: proId },
        [`threads/${id}-${proId}`]: { ...parties, pro_id: proId },
        [`threads/${id}-${proId}/messages/first`]: { sender_id: 'owner', body: '네' },
      })),
    ),
  };
}

export const DOCUMENTS = {
  ...Object.fromEntries(MEMBERS.map((id) => [`users/${id}`, createUser(id)])),
  'users/owner/addresses/home': ADDRESS,
  'users/owner/blocks/declined_pro': { id: 'declined_pro' },
  'pros/chosen_pro': { status: 'verified', was_verified: true },
  'pros/unverified_pro': { status: 'pending', was_verified: false },
  'pros/chosen_pro/private/credentials': { license_no: '1' },
  'pros/chosen_pro/private/bank_account': { account_no: '1' },
  'pros/chosen_pro/private/earnings': { months: {} },
  'service_areas/chosen_pro': { radius_km: 10 },
  'materials/lamp': { price_krw: 1000 },
  ...createRequest('unpaid', ['quoting_pro', 'chosen_pro']),
  ...createRequest('paid', ['chosen_pro', 'declined_pro'], { status: 'scheduled', chat_closes_at: null }),
  ...createRequest('disputed', ['chosen_pro', 'declined_pro'], { status: 'disputed', chat_closes_at: null }),
  ...createRequest('recent', ['chosen_pro'], { status: 'completed', chat_closes_at: Date.now() + 3_600_000 }),
  ...createRequest('closed', ['chosen_pro'], { status: 'completed', chat_closes_at: 1 }),
  'payments/first': { customer_id: 'owner' },
  'payments/of_deleted': { customer_id: 'deleted' },
  'refunds/first': { customer_id: 'owner' },
  'reviews/visible': { customer_id: 'owner', pro_id: 'chosen_pro', is_hidden: false },
  'reviews/hidden': { customer_id: 'owner', pro_id: 'chosen_pro', is_hidden: true },
  'payouts/paid': { pro_id: 'chosen_pro' },
  'orders/first': { customer_id: 'owner' },
  'notifications/first': { user_id: 'owner', read: false },
  'reports/first': { reporter_id: 'owner' },
  'operator_actions/first': { actor_id: 'operator' },
  ...Object.fromEntries(SERVER_ONLY_COLLECTIONS.map((path) => [`${path}/first`, { id: 'first' }])),
};
