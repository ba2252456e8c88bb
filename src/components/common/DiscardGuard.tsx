import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ConfirmSheet} from './ConfirmSheet';

/**
 * Asks before leaving a Formik form with unsaved input, and keeps the form open during a save so
 * that it can show a failure. Call `resetForm` after a successful save.
 */
export function DiscardGuard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dirty, isSubmitting, submitCount} = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(dirty || isSubmitting, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    setIsConfirming(!isSubmitting);
  });

  // The action with which a save leaves the screen is blocked too, until `resetForm`.
  const isSaved = !dirty && submitCount === 0;
  useEffect(() => {
    if (blockedAction !== null && isSaved) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, isSaved, navigation]);

  if (blockedAction === null || !isConfirming || isSaved) {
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
