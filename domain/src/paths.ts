import type { User } from './account/types';
import type { Message, Thread } from './chat/types';
import type { CollectionPath, DocumentPath } from './core';
import type { Job } from './job/types';
import type { SavedAddress } from './location/types';
import type { Material } from './material/types';
import type { UserNotification } from './notification/types';
import type { ContentReport, OperatorAction, UserBlock } from './operator/types';
import type { MaterialOrder } from './order/types';
import type { Payment, Refund } from './payment/types';
import type { BankAccount, Payout } from './payout/types';
import type { ProCredentials, ProProfile, ServiceArea } from './pro/types';
import type { Quote } from './quote/types';
import type { RequestContact, WorkRequest } from './request/types';
import type { Review } from './review/types';

/** The collections that the app can read. Server-only collections are declared beside their functions. */
export const collections = {
  users: 'users' as CollectionPath<User>,
  pros: 'pros' as CollectionPath<ProProfile>,
  serviceAreas: 'service_areas' as CollectionPath<ServiceArea>,
  materials: 'materials' as CollectionPath<Material>,
  requests: 'requests' as CollectionPath<WorkRequest>,
  quotes: 'quotes' as CollectionPath<Quote>,
  payments: 'payments' as CollectionPath<Payment>,
  refunds: 'refunds' as CollectionPath<Refund>,
  jobs: 'jobs' as CollectionPath<Job>,
  reviews: 'reviews' as CollectionPath<Review>,
  payouts: 'payouts' as CollectionPath<Payout>,
  orders: 'orders' as CollectionPath<MaterialOrder>,
  threads: 'threads' as CollectionPath<Thread>,
  notifications: 'notifications' as CollectionPath<UserNotification>,
  reports: 'reports' as CollectionPath<ContentReport>,
  operatorActions: 'operator_actions' as CollectionPath<OperatorAction>,
  addresses: (userId: string): CollectionPath<SavedAddress> => `users/${userId}/addresses`,
  blocks: (userId: string): CollectionPath<UserBlock> => `users/${userId}/blocks`,
  messages: (threadId: string): CollectionPath<Message> => `threads/${threadId}/messages`,
};

export function getDocumentPath<T>(collection: CollectionPath<T>, id: string): DocumentPath<T> {
  return `${collection}/${id}`;
}

export const paths = {
  user: (id: string) => getDocumentPath(collections.users, id),
  address: (userId: string, id: string) => getDocumentPath(collections.addresses(userId), id),
  block: (userId: string, blockedId: string) => getDocumentPath(collections.blocks(userId), blockedId),
  pro: (id: string) => getDocumentPath(collections.pros, id),
  proCredentials: (id: string): DocumentPath<ProCredentials> => `pros/${id}/private/credentials`,
  bankAccount: (id: string): DocumentPath<BankAccount> => `pros/${id}/private/bank_account`,
  serviceArea: (id: string) => getDocumentPath(collections.serviceAreas, id),
  material: (id: string) => getDocumentPath(collections.materials, id),
  request: (id: string) => getDocumentPath(collections.requests, id),
  requestContact: (id: string): DocumentPath<RequestContact> => `requests/${id}/private/contact`,
  quote: (id: string) => getDocumentPath(collections.quotes, id),
  payment: (id: string) => getDocumentPath(collections.payments, id),
  refund: (id: string) => getDocumentPath(collections.refunds, id),
  job: (id: string) => getDocumentPath(collections.jobs, id),
  review: (id: string) => getDocumentPath(collections.reviews, id),
  payout: (id: string) => getDocumentPath(collections.payouts, id),
  order: (id: string) => getDocumentPath(collections.orders, id),
  thread: (id: string) => getDocumentPath(collections.threads, id),
  message: (threadId: string, id: string) => getDocumentPath(collections.messages(threadId), id),
  notification: (id: string) => getDocumentPath(collections.notifications, id),
  report: (id: string) => getDocumentPath(collections.reports, id),
  operatorAction: (id: string) => getDocumentPath(collections.operatorActions, id),
};
