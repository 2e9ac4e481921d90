import { valibotResolver } from '@hookform/resolvers/valibot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  CodeField,
  DetailHeader,
  Dialog,
  FormBody,
  FormTextField,
  Screen,
  Text,
} from '../../components';
import type { PairingOffer, ScreenProps } from '../../types';
import { createManualPairingSchema, parsePastedOffer } from '../../utils';
import { LeaveDialog } from '../forms/LeaveDialog';
import { LocalNetworkBanner } from '../tools/LocalNetworkGate';
import { DesktopIdentity } from './DesktopIdentity';
import { describePairingFailure } from './pairing-wording';
import { usePairing } from './usePairing';

export function ManualPairingScreen({
  navigation,
}: ScreenProps<'ManualPairing'>) {
  const { t } = useTranslation();
  const { isBusy, failure, readPin, sendOffer } = usePairing();
  const [unconfirmedOffer, setUnconfirmedOffer] = useState<PairingOffer | null>(
    null,
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(createManualPairingSchema(t)),
    // Otherwise an invalid address stops the schema before it checks the code.
    criteriaMode: 'all',
    defaultValues: { address: '', code: '' },
  });
  const code = useController({ control, name: 'code' });
  const hasPastedLink =
    parsePastedOffer(useWatch({ control, name: 'address' })) !== null;
  const failureWording = failure && describePairingFailure(t, failure);

  const showFingerprint = handleSubmit(async draft => {
    Keyboard.dismiss();
    if (draft.certPinSha256 === null) {
      await readPin(draft.lanUrl, certPinSha256 =>
        setUnconfirmedOffer({ ...draft, certPinSha256 }),
      );
    } else {
      setUnconfirmedOffer(draft);
    }
  });

  async function confirmFingerprint(offer: PairingOffer) {
    setUnconfirmedOffer(null);
    await sendOffer(offer);
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={t('pairing.manual.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <FormBody>
        <LocalNetworkBanner />
        <Text variant="body" tone="secondary">
          {t('pairing.manual.instruction')}
        </Text>
        <FormTextField
          control={control}
          name="address"
          mono
          label={t('pairing.manual.address')}
          hint={t(
            hasPastedLink
              ? 'pairing.manual.linkHint'
              : 'pairing.manual.addressHint',
          )}
          inputMode="url"
        />
        {!hasPastedLink && (
          <CodeField
            label={t('pairing.manual.code')}
            value={code.field.value}
            error={code.fieldState.error?.message}
            onChangeText={code.field.onChange}
            onBlur={code.field.onBlur}
            onSubmitEditing={showFingerprint}
          />
        )}
        {failureWording && (
          <Banner
            tone="down"
            icon={CircleAlert}
            title={failureWording.title}
            message={failureWording.advice}
          />
        )}
        <Button
          label={t('pairing.pair')}
          busy={isBusy}
          onPress={showFingerprint}
        />
      </FormBody>
      {unconfirmedOffer && (
        <Dialog
          visible
          icon={ShieldCheck}
          title={t('pairing.fingerprint.title')}
          subtitle={t('pairing.fingerprint.instruction')}
          confirm={{
            label: t('pairing.fingerprint.confirm'),
            onPress: () => confirmFingerprint(unconfirmedOffer),
          }}
          onCancel={() => setUnconfirmedOffer(null)}
        >
          <DesktopIdentity endpoint={unconfirmedOffer} />
        </Dialog>
      )}
      {/* A successful attempt leaves the screen while it is still busy. */}
      <LeaveDialog
        shouldAsk={formState.isDirty && !isBusy}
        title={t('pairing.manual.discardQuestion')}
      />
    </Screen>
  );
}
