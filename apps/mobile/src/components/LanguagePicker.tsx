import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Select from 'react-native-picker-select';
import { Icon } from '@item-sharing/shared/components';
import {
  CORNER,
  SIZE,
  SPACE,
  TEXT_STYLES,
} from '@item-sharing/shared/constants';
import { useAppearance } from '@item-sharing/shared/contexts';
import { LANGUAGE_NAMES } from '@item-sharing/shared/locales';
import { LANGUAGES, type Language } from '@item-sharing/shared/rules';

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguagePicker({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme, language } = useAppearance();
  const label = t('account.language');
  const input = {
    ...styles.input,
    color: colors.text,
    borderColor: colors.inputBorder,
  };
  const inputWeb = {
    ...input,
    appearance: 'none',
    fontFamily: 'System',
    backgroundColor: colors.background,
  } as TextStyle;
  return (
    <View>
      <Select
        value={language}
        items={OPTIONS}
        placeholder={{}}
        onValueChange={onChange}
        darkTheme={scheme === 'dark'}
        doneText={t('common.done')}
        useNativeAndroidPickerStyle={false}
        fixAndroidTouchableBug
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{
          accessibilityLabel: `${label}, ${LANGUAGE_NAMES[language]}`,
        }}
        // Under the New Architecture the inner input would swallow the tap on iOS.
        textInputProps={{ pointerEvents: 'none' }}
        style={{ inputIOS: input, inputAndroid: input, inputWeb }}
      />
      <View style={styles.icons}>
        <Icon icon={faGlobe} tone="muted" />
        <Icon icon={faChevronDown} size={12} tone="muted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.touch,
    paddingLeft: 38,
    paddingRight: 32,
    borderWidth: 1,
    borderRadius: CORNER.control,
    fontSize: TEXT_STYLES.row.fontSize,
  },
  icons: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gap,
    pointerEvents: 'none',
  },
});
