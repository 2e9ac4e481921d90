import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField, Row, TextField } from '../../components';
import { parseSshDestination } from '../../utils';
import type { ShellHostEditor } from './useShellHostForm';

/** The limit of a DNS label, and more than a header can show. */
const MAX_LABEL_LENGTH = 63;

export function DestinationFields({ editor }: { editor: ShellHostEditor }) {
  const { t } = useTranslation();
  const { control, formState, getValues, setFocus, setValue } = editor.form;
  const { field, fieldState } = useController({ control, name: 'address' });

  /** Moves the user name and port of `user@host:port` or an ssh command to their own fields. */
  function distributeDestination() {
    const destination = parseSshDestination(getValues('address'));
    if (typeof destination === 'string') {
      return;
    }
    const options = {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    };
    if (destination.username !== null) {
      setValue('username', destination.username, options);
    }
    if (destination.port !== null) {
      setValue('port', String(destination.port), options);
    }
    setValue('address', destination.host, options);
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('shellForm.address')}
        hint={t('shellForm.addressHint')}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={distributeDestination}
        onSubmitEditing={() => setFocus('username')}
        mono
        autoComplete="off"
        keyboardType="email-address"
        returnKeyType="next"
      />
      <Row align="flex-start">
        <View style={styles.username}>
          <FormTextField
            control={control}
            name="username"
            label={t('shellForm.username')}
            mono
            autoComplete="off"
          />
        </View>
        <View style={styles.port}>
          <FormTextField
            control={control}
            name="port"
            label={t('shellForm.port')}
            mono
            keyboardType="number-pad"
          />
        </View>
      </Row>
      <FormTextField
        control={control}
        name="label"
        label={t('shellForm.label')}
        placeholder={t('shellForm.optional')}
        maxLength={MAX_LABEL_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  username: { flex: 2 },
  port: { flex: 1 },
});
