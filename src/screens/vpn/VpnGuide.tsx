import { valibotResolver } from '@hookform/resolvers/valibot';
import type { TFunction } from 'i18next';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  Button,
  Column,
  FormBody,
  FormTextField,
  Row,
  SummaryCard,
  Text,
  TextButton,
} from '../../components';
import { usePhone } from '../../hooks';
import type { Phone } from '../../types';
import {
  MAX_VPN_INPUT_LENGTH,
  parseVpnInput,
  SHORTCUT_EDITOR_URL,
  type VpnTarget,
} from '../../utils';
import { LeaveDialog } from '../forms/LeaveDialog';
import { VpnProblemBanner } from './VpnProblemBanner';

interface VpnGuideProps {
  savedInput: string;
  onSave: (target: VpnTarget) => void;
  onCancel?: () => void;
}

function createVpnSchema(t: TFunction, platform: Phone['platform']) {
  return v.object({
    target: v.pipe(
      v.string(),
      v.rawTransform(({ dataset, addIssue, NEVER }) => {
        const result = parseVpnInput(dataset.value, platform);
        if (typeof result !== 'string') {
          return result;
        }
        addIssue({
          message: t(`vpn.error.${result}`, { limit: MAX_VPN_INPUT_LENGTH }),
        });
        return NEVER;
      }),
    ),
  });
}

function GuideSteps() {
  const { t } = useTranslation();
  const { links, platform } = usePhone();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openSystemApp() {
    setHasOpenFailed(false);
    const opening =
      platform === 'ios'
        ? links.openUrl(SHORTCUT_EDITOR_URL)
        : links.openVpnSettings();
    opening.catch(() => setHasOpenFailed(true));
  }

  return (
    <SummaryCard title={t(`vpn.${platform}.guideTitle`)}>
      {t(`vpn.${platform}.steps`, { returnObjects: true }).map(
        (step, index) => (
          <Row key={step} gap="md" align="baseline">
            <Text variant="body" font="bold" tone="accent">
              {index + 1}
            </Text>
            <Column fill>
              <Text variant="body">{step}</Text>
            </Column>
          </Row>
        ),
      )}
      <TextButton
        icon={ExternalLink}
        label={t(`vpn.${platform}.openApp`)}
        onPress={openSystemApp}
      />
      {hasOpenFailed && <VpnProblemBanner problem="notOpened" />}
    </SummaryCard>
  );
}

export function VpnGuide({ savedInput, onSave, onCancel }: VpnGuideProps) {
  const { t } = useTranslation();
  const { platform } = usePhone();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { target: savedInput },
    resolver: valibotResolver(createVpnSchema(t, platform)),
  });
  const submitForm = handleSubmit(({ target }) => onSave(target));

  return (
    <FormBody gap="lg">
      <GuideSteps />
      <FormTextField
        control={control}
        name="target"
        label={t(`vpn.${platform}.field`)}
        placeholder={t(`vpn.${platform}.placeholder`)}
        hint={t(`vpn.${platform}.hint`)}
        inputMode={platform === 'ios' ? 'text' : 'url'}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('vpn.saveAndConnect')} onPress={() => submitForm()} />
      {onCancel && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
      <LeaveDialog
        shouldAsk={formState.isDirty}
        title={t('pairing.manual.discardQuestion')}
      />
    </FormBody>
  );
}
