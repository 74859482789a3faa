import { canHoldMaterial, LIMITS, setMaterialLine, type MaterialLine } from '@bulbit/domain';

import { i18n } from '../i18n';
import { showToast } from '../toast';

/** Returns `lines` with `line`, or explains the line limit in a toast and returns null. */
export function applyLine(lines: MaterialLine[], line: MaterialLine): MaterialLine[] | null {
  if (canHoldMaterial(lines, line.material_id)) return setMaterialLine(lines, line);
  showToast({ kind: 'error', text: i18n.t('material.lineLimit', { max: LIMITS.materialLineCount }) });
  return null;
}
