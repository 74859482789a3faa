import { randomUUID } from 'node:crypto';

import { addDays, collections, DAY_MS, getSeoulDate, getThreadId, paths } from '@bulbit/domain';

import { pick } from 'es-toolkit';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { SAMPLE_CONSENTS } from '../../dev/scenarios/auth';
import { sendSampleMessage } from '../../dev/scenarios/chat';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { placeSampleOrder } from '../../dev/scenarios/order';
import { createPaidJob } from '../../dev/scenarios/payment';
import { SAMPLE_AREA } from '../../dev/scenarios/pro';
import { createSampleLines, sendSampleQuote } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';

/**
 * Builds one customer's and one professional's documents, and returns a well-formed input for every callable.
 * The inputs in `owned` name those documents, so no other customer or professional may use them.
 */
export async function createSampleCalls(controls) {
  const { customer, pro, job } = await createPaidJob(controls);
  const request = await submitSampleRequest(controls, customer);
  const quote = await sendSampleQuote(controls, pro, request);
  const material = await createMaterial(controls);
  const order = await placeSampleOrder(controls, customer, [material]);
  const thread_id = getThreadId(job.id, pro.id);
  const message = await sendSampleMessage(controls, pro, thread_id, '안녕하세요');
  const { license_doc_key } = await controls.get(paths.proCredentials(pro.id));
  const [{ submitted_at }] = await controls.list({ collection: collections.pros });

  const now = await controls.getTime();
  const tomorrow = addDays(getSeoulDate(now), 1);
  const [job_id, pro_id, order_id, quote_id, reason] = [job.id, pro.id, order.id, quote.id, '사유'];
  const target = { kind: 'order', id: order.id };
  const items = [{ material_id: material.id, quantity: 1, price_krw: material.price_krw }];

  const account = { bank_code: '004', account_no: '123456789012', holder_name: '박정호' };

  const owned = {
    submitRequest: {
      request_id: request.id,
      space_type: 'house',
      tasks: [{ category: 'other', quantity: 1, detail_codes: ['exhaust_fan'], detail: '환풍기' }],
      symptom_codes: ['tingles'],
      photo_keys: [await uploadSamplePhoto(controls, customer, 'request')],
      address: SAMPLE_ADDRESS,
      preferred_dates: [tomorrow],
      materials: [],
      note: '메모',
    },
    submitProApplication: {
      legal_name: '박정호',
      business_name: '밝은전기',
      license_type: 'contractor',
      license_no: '서울-04821',
      registration_no: '105-22-48210',
      introduction: '소개',
      area: SAMPLE_AREA,
      categories: ['lighting'],
      license_doc_key,
      id_doc_key: license_doc_key,
    },
    cancelRequest: { request_id: request.id },
    sendQuote: {
      id: quote.id,
      request_id: request.id,
      replaces_quote_id: quote.id,
      lines: createSampleLines(request),
      note: '메모',
      earliest_visit: tomorrow,
      valid_until: tomorrow,
    },
    withdrawQuote: { quote_id },
    acceptQuote: {
      quote_id,
      amount_krw: quote.total_krw,
      dropped_material_ids: [material.id],
      street: '망원로 1',
      unit: '1호',
      phone: '010-2345-6789',
    },
    undoAcceptance: { quote_id },
    startPayment: { target, amount_krw: order.total_krw },
    reconcilePayment: { target },
    setVisitTime: { job_id, visit_at: now + DAY_MS },
    startJob: { job_id },
    finishJob: { job_id, photo_keys: [] },
    approveJob: { job_id },
    reportProblem: { job_id, category: 'defect', text: '문제', photo_keys: [] },
    cancelJob: { job_id, reason },
    submitReview: { job_id, submission_id: randomUUID(), stars: 5, text: '좋아요' },
    placeOrder: {
      id: order.id,
      items,
      recipient_name: '김서연',
      recipient_phone: '010-2345-6789',
      address: SAMPLE_ADDRESS,
    },
    abandonOrder: { order_id },
    cancelOrder: { order_id },
    deliverOrder: { order_id },
    sendMessage: { thread_id, message_id: randomUUID(), body: '네', image_key: material.image_key },
    markThreadRead: { thread_id, sequence: 1 },
    getChatRequestState: { thread_id },
    reportContent: {
      report_id: randomUUID(),
      target: { kind: 'message', thread_id, message_id: message.id },
      category: 'spam',
      note: '메모',
      should_block: false,
    },
  };

  const general = {
    requestCode: { contact: '010-2345-6789', language: 'ko' },
    verifyCode: { contact: '010-2345-6789', code: '012345' },
    signUp: {
      role: 'customer',
      display_name: '김서연',
      language: 'ko',
      ...SAMPLE_CONSENTS,
    },
    cancelSignUp: {},
    requestDeletion: {},
    cancelDeletion: {},
    geocodeAddress: { text: '마포구 망원동' },
    suggestDistricts: { text: '망원' },
    listDistricts: { parent_code: '1100000000' },
    findNearestDistrict: { lat: 37.55, lng: 126.9 },
    uploadMedia: { id: randomUUID(), kind: 'chat', base64: SAMPLE_PHOTOS.outlet },
    getMediaUrls: { keys: [material.image_key] },
    registerPushToken: { token: 'token' },
    revokePushToken: { user_id: customer.id, token: 'token' },
    markAllNotificationsRead: {},
    setUserBlock: { user_id: pro.id, is_blocked: true },
    saveBankAccount: account,
    updateProSettings: { area: SAMPLE_AREA, categories: ['lighting'], introduction: '소개' },
    listFeed: { category: 'lighting', cursor: { created_at: now, id: request.id } },
    getNearbyRequest: { request_id: request.id },
    approvePro: { pro_id, submitted_at },
    rejectPro: { pro_id, submitted_at, reason },
    suspendPro: { pro_id, reason },
    restorePro: { pro_id, reason },
    restoreCustomer: { user_id: customer.id, reason },
    resolveDispute: { job_id, outcome: 'refunded', reason },
    resolveReport: { report_id: randomUUID(), decision: 'dismiss', reason },
    recordPayout: { payout_id: job.id, account },
    retryRefund: { refund_id: 'refund' },
    shipOrder: { order_id, carrier: 'cj', tracking_number: '123456789012' },
    cancelOrderAsOperator: { order_id, reason },
    adjustStock: { id: randomUUID(), material_id: material.id, delta: 1 },
    saveMaterial: {
      ...pick(material, ['id', 'name', 'spec', 'hint', 'category', 'price_krw', 'image_key', 'active']),
      initial_stock: 1,
    },
  };

  return { customer, pro, owned, inputs: { ...owned, ...general } };
}
