import type { Category } from '@bulbit/domain';

/** How the wizard opens. Unless `isResuming`, it asks before it replaces an unfinished draft. */
export interface WizardEntry {
  /** Preselects this task. */
  category?: Category;
  /** Preselects this material and its task. */
  materialId?: string;
  /** Opens the review step with the answers of this request. */
  repeatedRequestId?: string;
  isResuming?: boolean;
}

export type RequestParams = {
  RequestWizard: WizardEntry | undefined;
  RequestDetail: { requestId: string };
};
