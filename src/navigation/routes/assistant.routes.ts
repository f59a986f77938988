import { AssistantHistoryScreen } from '../../screens/assistant/AssistantHistoryScreen';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import type { RouteTable } from '../routeDefinition';

export const assistantRoutes: RouteTable = {
  Assistant: { component: AssistantScreen, isForm: true },
  AssistantHistory: { component: AssistantHistoryScreen },
};
