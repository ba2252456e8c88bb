import {useIsFocused} from '@react-navigation/native';

import {useAppSelector} from '../store/hooks';
import {selectCanShowModal} from '../store/selectCanShowModal';

/** A native modal outlives navigation, so it also hides while another screen covers its own. */
export function useCanShowModal(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectCanShowModal) && isFocused;
}
