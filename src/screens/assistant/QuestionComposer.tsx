import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Composer } from 'react-native-gifted-chat';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  ErrorText,
  Icon,
  Row,
  Spinner,
  Touchable,
} from '../../components';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typeScale,
  useTheme,
} from '../../themes';
import type { QuestionForm } from './useQuestionForm';

export function QuestionComposer({
  questionForm,
}: {
  questionForm: QuestionForm;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { control } = questionForm.form;
  const { isDeclined, provider } = questionForm.consent;
  const { field, fieldState } = useController({ control, name: 'question' });
  const { isSubmitting } = useFormState({ control });
  const canSend = !isDeclined && field.value.trim() !== '';

  return (
    <View style={[styles.bar, { marginBottom: insets.bottom }]}>
      {isDeclined && (
        <Banner
          tone="unknown"
          icon={ShieldOff}
          title={t('assistant.consent.declinedTitle')}
          message={t('assistant.consent.declinedMessage', { provider })}
          action={{
            label: t('assistant.consent.review'),
            onPress: () => questionForm.setSheetVisible(true),
          }}
        />
      )}
      {fieldState.error?.message ? (
        <ErrorText message={fieldState.error.message} />
      ) : null}
      <Row gap="sm" align="flex-end">
        <Composer
          text={field.value}
          textInputProps={{
            'aria-label': t('assistant.composer.label'),
            placeholder: t('assistant.composer.placeholder'),
            placeholderTextColor: colors.placeholder,
            cursorColor: colors.accentText,
            keyboardAppearance: isDark ? 'dark' : 'light',
            readOnly: isDeclined || isSubmitting,
            onChangeText: field.onChange,
            style: [styles.input, isDeclined && styles.inputDisabled],
          }}
        />
        <Touchable
          label={t('commands.askAssistant.verb')}
          aria-busy={isSubmitting}
          disabled={!canSend || isSubmitting}
          onPress={questionForm.submitQuestion}
          style={[styles.send, !canSend && styles.sendDisabled]}
        >
          {isSubmitting ? (
            <Spinner tone="onAccent" />
          ) : (
            <Icon
              icon={ArrowUp}
              size="large"
              tone={canSend ? 'onAccent' : 'secondary'}
            />
          )}
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    width: '100%',
  },
  input: {
    ...typeScale.body,
    backgroundColor: colors.field,
    borderRadius: sizes.touchTarget / 2,
    color: colors.text,
    // Five lines, which leaves room for a message above the keyboard of a small phone.
    maxHeight: 124,
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  inputDisabled: { color: colors.placeholder },
  send: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
  sendDisabled: { backgroundColor: colors.disabled },
}));
