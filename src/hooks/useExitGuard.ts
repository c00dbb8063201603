import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useBrowserExitGuard } from './useBrowserExitGuard';

/** Leaving with unsaved work, by any route, asks first. */
export function useExitGuard(unsaved: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    // Named as the source, a screen in a nested stack is unknown to the stack that must act.
    const action = { source: undefined, ...data.action };
    void mayLeave().then((yes) => yes && navigation.dispatch(action));
  });
  useBrowserExitGuard(unsaved, mayLeave);
}
