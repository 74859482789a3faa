import type { Area } from '../core/area';
import { expireQuotes, withdrawQuote } from './closeQuotes';
import { sendQuote } from './sendQuote';

export const quoteArea: Area = { callables: [sendQuote, withdrawQuote], sweeps: [expireQuotes] };
