import { useNavigation } from '@react-navigation/native';

/** One screen up. From a tab that is out of the rally, and not to the tab seen before. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.getParent() ?? navigation).goBack();
}
