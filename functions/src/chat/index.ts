import type { Area } from '../core/area';
import { markThreadRead } from './markThreadRead';
import { sendMessage } from './sendMessage';

export const chatArea: Area = { callables: [sendMessage, markThreadRead] };
