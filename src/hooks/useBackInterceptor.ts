import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

/** The actions of the header's back button, Android's back button, the back gesture and a sheet's dismissal. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, going back calls `onBack` and keeps the route. Any other action still removes it. */
export function useBackInterceptor(isEnabled: boolean, onBack: (action: NavigationAction) => void): void {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack(action);
    } else {
      navigation.dispatch(action);
    }
  });
}
