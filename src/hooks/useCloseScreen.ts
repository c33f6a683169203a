import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen. A second call does not pop the screen beneath it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
