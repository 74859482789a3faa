import { MaterialDetailScreen } from '../../screens/material/MaterialDetailScreen';
import { MaterialEditorScreen } from '../../screens/material/MaterialEditorScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const materialRoutes: RouteDefinition[] = [
  defineRoute('MaterialDetail', MaterialDetailScreen, ['customer'], 'materials/:materialId'),
  defineRoute('MaterialEditor', MaterialEditorScreen, ['operator']),
];
