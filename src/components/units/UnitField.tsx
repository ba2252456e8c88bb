import {Picker} from '@react-native-picker/picker';
import {useField} from 'formik';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Unit} from '../../api/generated';
import {FONT_FAMILIES} from '../../constants/theme';
import {useTheme} from '../../providers/ThemeProvider';
import {units} from '../../store/collections/units';
import {useAppSelector} from '../../store/hooks';
import {joinDetails} from '../../utils/text';
import {findUnambiguousUnit, getUnitContactName, searchUnits} from '../../utils/unitSearch';
import {LINING_NUMERALS} from '../common/AppText';
import {FieldFrame} from '../common/FieldFrame';
import {getInputBoxClasses, type InputProps} from '../common/Input';
import {Notice} from '../common/Notice';
import {SearchInput} from '../common/SearchInput';

const MAX_PICKER_OPTIONS = 200;

/** Sets the Formik field `unitId`: a search input that narrows a picker. */
export function UnitField(inputProps: Pick<InputProps, 'ref' | 'autoFocus'>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [{value: unitId}, {touched, error}, {setValue}] = useField<string>('unitId');
  const [search, setSearch] = useState('');
  const allUnits = useAppSelector(units.selectRows);
  const selectedUnit = useAppSelector(units.selectRowsById)[unitId];

  const matches = searchUnits(allUnits, search).slice(0, MAX_PICKER_OPTIONS);
  const options =
    selectedUnit && !matches.includes(selectedUnit) ? [selectedUnit, ...matches] : matches;
  const visibleError = touched ? error : undefined;
  // Android draws the options in a native dialog, which does not inherit the picker's style.
  const optionStyle = {color: colors.foreground, backgroundColor: colors.input};

  function changeSearch(text: string): void {
    setSearch(text);
    setValue(findUnambiguousUnit(allUnits, text)?.id ?? '');
  }

  // After sign-in, the user can type before the units have loaded.
  const hasUnits = allUnits.length > 0;
  const repeatSearch = useEffectEvent(() => {
    if (search !== '') {
      changeSearch(search);
    }
  });
  useEffect(() => repeatSearch(), [hasUnits]);

  return (
    <FieldFrame label={t('unitField.label')} error={visibleError}>
      <SearchInput
        placeholder={t('unitField.search')}
        value={search}
        onChangeText={changeSearch}
        returnKeyType="done"
        isInvalid={visibleError !== undefined}
        {...inputProps}
      />
      <View className={`overflow-hidden pr-2 ${getInputBoxClasses({})}`}>
        <Picker
          aria-label={t('unitField.label')}
          selectedValue={unitId}
          onValueChange={id => setValue(id)}
          dropdownIconColor={colors.foreground}
          style={[styles.picker, optionStyle]}
          itemStyle={[styles.wheel, {color: colors.foreground}]}>
          <Picker.Item
            value=""
            style={optionStyle}
            label={t(options.length > 0 ? 'unitField.choose' : 'unitField.noMatch')}
          />
          {options.map(unit => (
            <Picker.Item
              key={unit.id}
              value={unit.id}
              style={optionStyle}
              label={getOptionLabel(unit)}
            />
          ))}
        </Picker>
      </View>
      {selectedUnit?.instructions ? (
        <Notice tone="info" message={selectedUnit.instructions} />
      ) : null}
    </FieldFrame>
  );
}

function getOptionLabel(unit: Unit): string {
  return joinDetails(unit.label, getUnitContactName(unit));
}

const pickerFont = {...LINING_NUMERALS, fontFamily: FONT_FAMILIES.regular, fontSize: 16};

const styles = StyleSheet.create({
  picker: {...pickerFont, flex: 1, minWidth: 0, minHeight: 48, borderWidth: 0},
  wheel: {...pickerFont, height: 110},
});
