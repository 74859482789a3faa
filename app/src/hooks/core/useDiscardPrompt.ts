import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface DiscardPrompt {
  confirm: () => void;
  cancel: () => void;
}

/**
 * Holds a form's screen open while it has unsaved changes, and returns the prompt while the user is asked
 * whether to discard them. Once `isSaved`, it closes the screen, but never one that was opened above it.
 */
export function useDiscardPrompt(hasChanges: boolean, isSaved: boolean): DiscardPrompt | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isSaved, isFocused, navigation]);

  return (
    pendingAction && {
      confirm() {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      },
      cancel: () => setPendingAction(null),
    }
  );
}
