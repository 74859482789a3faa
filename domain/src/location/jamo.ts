import { disassemble } from 'es-hangul';

/** Spells `text` as keystrokes, so that a name starts with its partly composed forms: 망우 and 망ㅇ for 망원. */
export function getJamoSequence(text: string): string {
  return disassemble(text);
}
