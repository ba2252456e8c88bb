import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ConfirmSheet} from './ConfirmSheet';

/** Asks before leaving a Formik form with unsaved input. Call `resetForm` after saving it. */
export function DiscardGuard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dirty, isSubmitting} = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const isGuarding = dirty && !isSubmitting;

  usePreventRemove(isGuarding, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // A fast save navigates before React renders the form's new state, so its action is blocked.
  useEffect(() => {
    if (blockedAction !== null && !isGuarding) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, isGuarding, navigation]);

  if (blockedAction === null || !isGuarding) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="trash-can-outline"
      tone="danger"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
