import type { Area } from '../core/area';
import { submitReview } from './submitReview';

export const reviewArea: Area = { callables: [submitReview] };
