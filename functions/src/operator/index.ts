import type { Area } from '../core/area';
import { setUserBlock } from './blocks';
import { restoreCustomer } from './customerSuspension';
import { reportContent } from './reportContent';
import { resolveReport } from './resolveReport';

export const operatorArea: Area = {
  callables: [reportContent, setUserBlock, resolveReport, restoreCustomer],
};
