import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged, selectPreferences} from '../../store/slices/preferencesSlice';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {ChipGroup} from '../common/ChipGroup';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'es'] as const;

export function PreferenceChips(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <Card>
      <AppText variant="label">{t('settings.theme.title')}</AppText>
      <ChipGroup
        options={THEMES.map(value => ({value, label: t(`settings.theme.${value}`)}))}
        selectedValue={preferences.theme}
        onSelect={theme => dispatch(preferencesChanged({theme}))}
      />
      <AppText variant="label" className="pt-2">
        {t('settings.language.title')}
      </AppText>
      <ChipGroup
        options={LANGUAGES.map(value => ({value, label: t(`settings.language.${value}`)}))}
        selectedValue={preferences.language}
        onSelect={language => dispatch(preferencesChanged({language}))}
      />
    </Card>
  );
}
