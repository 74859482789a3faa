import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AccountParams } from './account';
import type { AuthParams } from './auth';
import type { ChatParams } from './chat';
import type { JobParams } from './job';
import type { LocationParams } from './location';
import type { MaterialParams } from './material';
import type { NotificationParams } from './notification';
import type { OperatorParams } from './operator';
import type { OrderParams } from './order';
import type { PaymentParams } from './payment';
import type { PayoutParams } from './payout';
import type { ProParams } from './pro';
import type { QuoteParams } from './quote';
import type { RequestParams } from './request';
import type { ReviewParams } from './review';

export const APP_SCHEME = 'bulbit';

export type TabName =
  | 'Home'
  | 'Shop'
  | 'Threads'
  | 'Profile'
  | 'Feed'
  | 'Work'
  | 'Earnings'
  | 'VerificationQueue'
  | 'Disputes'
  | 'OperatorOrders'
  | 'Catalog'
  | 'More';

export type RootParams = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
} & AccountParams &
  AuthParams &
  ChatParams &
  JobParams &
  LocationParams &
  MaterialParams &
  NotificationParams &
  OperatorParams &
  OrderParams &
  PaymentParams &
  PayoutParams &
  ProParams &
  QuoteParams &
  RequestParams &
  ReviewParams;

export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
