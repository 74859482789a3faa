import type { Language } from '@bulbit/domain';

export interface CodeMessage {
  contact: { kind: 'phone' | 'email'; value: string };
  code: string;
  language: Language;
}

export interface CodeSender {
  send(message: CodeMessage): Promise<void>;
}
