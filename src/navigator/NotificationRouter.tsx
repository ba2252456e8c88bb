import {CommonActions, StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectPressedSubject, subjectOpened} from '../store/slices/notificationSlice';
import {selectSiteKey} from '../store/slices/sessionSlice';
import {getAlertRoute} from '../utils/alerts';
import {navigationRef} from './navigationRef';

/** Opens the subject of a pressed notification. Mount it once the navigation container is ready. */
export function NotificationRouter(): null {
  const dispatch = useAppDispatch();
  const subject = useAppSelector(selectPressedSubject);
  const hasConfiguredSite = useAppSelector(selectSiteKey) !== null;
  useEffect(() => {
    if (subject && hasConfiguredSite) {
      const [name, params] = getAlertRoute(subject);
      const route = navigationRef.getCurrentRoute();
      // `navigate` would reuse another subject's screen, with its open sheet and typed input.
      const showsOtherSubject = route?.name === name && !shallowEqual(route.params, params);
      navigationRef.dispatch(
        showsOtherSubject ? StackActions.push(name, params) : CommonActions.navigate(name, params),
      );
      dispatch(subjectOpened());
    }
  }, [dispatch, subject, hasConfiguredSite]);
  return null;
}
