import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Opens the onboarding once for a professional who has not applied. After that it waits for a tap. */
export function useFirstOnboarding(needsApplication: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasOpened = useRef(false);
  useEffect(() => {
    if (!needsApplication || !isFocused || hasOpened.current) return;
    hasOpened.current = true;
    navigation.navigate('ProOnboarding');
  }, [needsApplication, isFocused, navigation]);
}
