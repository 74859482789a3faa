import type { Area } from '../core/area';
import { getChatRequestState } from './getChatRequestState';
import { markThreadRead } from './markThreadRead';
import { sendMessage } from './sendMessage';

export const chatArea: Area = { callables: [sendMessage, markThreadRead, getChatRequestState] };
