import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components';

type TypedNameFieldProps = Pick<TextFieldProps, 'value' | 'onChangeText'> & {
  requiredName: string;
};

export function TypedNameField({
  requiredName,
  ...inputProps
}: TypedNameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...inputProps}
      label={t('commands.typeName', { name: requiredName })}
      labelEmphasis={requiredName}
    />
  );
}
