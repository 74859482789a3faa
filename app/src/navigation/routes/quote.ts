import { QuoteComparisonScreen } from '../../screens/quote/QuoteComparisonScreen';
import { QuoteDetailScreen } from '../../screens/quote/QuoteDetailScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const quoteRoutes: RouteDefinition[] = [
  defineRoute('QuoteDetail', QuoteDetailScreen, ['customer'], 'quotes/:quoteId'),
  defineRoute('QuoteComparison', QuoteComparisonScreen, ['customer']),
];
