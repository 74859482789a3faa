import { ChatScreen } from '../../screens/chat/ChatScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const chatRoutes: RouteDefinition[] = [
  defineRoute('Chat', ChatScreen, ['customer', 'pro', 'operator'], 'threads/:threadId'),
];
