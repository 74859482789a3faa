import type { Area } from '../core/area';
import { adjustStock } from './adjustStock';
import { saveMaterial } from './saveMaterial';

export const materialArea: Area = { callables: [saveMaterial, adjustStock] };
