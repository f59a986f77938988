import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../routes';

/** Returns the stack's navigation, whose type has `replace` and `popTo`. */
export function useAssistantNavigation(): ScreenProps<'Assistant'>['navigation'] {
  return useNavigation<ScreenProps<'Assistant'>['navigation']>();
}
