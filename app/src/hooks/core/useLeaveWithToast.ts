import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../lib/toast';

/** Returns the function that confirms a sent form and closes its screen, unless the user has left it. */
export function useLeaveWithToast(): (text: string) => void {
  const navigation = useNavigation();
  return (text) => {
    showToast({ kind: 'success', text });
    if (navigation.isFocused()) navigation.goBack();
  };
}
