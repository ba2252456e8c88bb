import {colorScheme} from 'nativewind';

import {getDeviceLanguage, i18n} from '../../i18n';
import {selectPreferences} from '../slices/preferencesSlice';
import type {StartListening} from '../types';

export function startPreferencesListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectPreferences(state) !== selectPreferences(previousState),
    async effect(_action, {getState}) {
      const {theme, language} = selectPreferences(getState());
      // Makes native dialogs and the keyboard follow the override.
      colorScheme.set(theme);
      await i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
    },
  });
}
