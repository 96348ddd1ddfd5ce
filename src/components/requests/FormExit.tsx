import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { DiscardGuard } from '../sheets/DiscardGuard';

/** Guards a form's unsent input, and leaves its screen once it is done. */
export function FormExit({ dirty, done }: { dirty: boolean; done: boolean }) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (done) {
        navigation.goBack();
      }
    }, [done, navigation]),
  );
  return <DiscardGuard dirty={dirty && !done} />;
}
