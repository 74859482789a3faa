import type { Category } from '@bulbit/domain';

export type RequestParams = {
  RequestWizard: { category?: Category; materialId?: string } | undefined;
  RequestDetail: { requestId: string };
};
