import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type SearchFieldProps = Pick<
  InputBoxProps,
  | 'autoFocus'
  | 'label'
  | 'maxLength'
  | 'onChangeText'
  | 'placeholder'
  | 'ref'
  | 'value'
>;

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <InputBox
      placeholder={label}
      {...props}
      role="searchbox"
      icon={Search}
      shape="pill"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon={X}
            size="medium"
            tone="secondary"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
