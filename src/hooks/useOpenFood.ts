import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Returns a stable function that opens Food Detail, for memoized list items. */
export function useOpenFood(): (foodId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (foodId) => {
      Keyboard.dismiss();
      navigation.navigate('FoodDetail', { foodId });
    },
    [navigation],
  );
}
