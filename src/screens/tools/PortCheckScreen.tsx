import { valibotResolver } from '@hookform/resolvers/valibot';
import Globe from 'lucide-react-native/icons/globe';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  Caption,
  ChipRow,
  FormBody,
  FormTextField,
  Screen,
} from '../../components';
import { MAX_PORTS_PER_SCAN, PORT_PRESETS } from '../../constants';
import { usePortScan } from '../../hooks';
import type { ScreenProps, StackRoutes } from '../../types';
import { LocalNetworkGate } from './LocalNetworkGate';
import {
  createPortCheckSchema,
  getPortCheckDefaults,
  PORT_CHOICES,
} from './port-check-form';
import { PortResults } from './PortResults';
import { ShareScanButton } from './ShareScanButton';
import { ToolHeader } from './ToolHeader';

function PortCheckForm({ prefill }: { prefill: StackRoutes['PortCheck'] }) {
  const { t } = useTranslation();
  const { scan, checkPorts, stopScan } = usePortScan();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(createPortCheckSchema(t)),
    defaultValues: getPortCheckDefaults(prefill),
  });
  const { field: choice } = useController({ control, name: 'choice' });
  const submitForm = handleSubmit(({ host, ports }) => {
    Keyboard.dismiss();
    checkPorts(host, ports);
  });

  return (
    <FormBody gap="md">
      <FormTextField
        control={control}
        name="host"
        label={t('portCheck.host')}
        placeholder={t('portCheck.hostPlaceholder')}
        icon={Globe}
        mono
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ChipRow
        label={t('portCheck.presets')}
        options={PORT_CHOICES.map(value => ({
          value,
          label: t(`portCheck.choice.${value}`),
        }))}
        value={choice.value}
        onChange={choice.onChange}
      />
      {choice.value === 'custom' && (
        <FormTextField
          control={control}
          name="ports"
          label={t('portCheck.ports')}
          placeholder="22, 443, 8000-8010"
          hint={t('portCheck.portsHint', { limit: MAX_PORTS_PER_SCAN })}
          mono
          keyboardType="numbers-and-punctuation"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      {scan?.status === 'running' ? (
        <Button
          variant="secondary"
          label={t('common.stop')}
          onPress={stopScan}
        />
      ) : (
        <Button label={t('portCheck.submit')} onPress={submitForm} />
      )}
      {!scan && choice.value !== 'custom' && (
        <Caption align="center">
          {t('portCheck.presetPorts', {
            ports: PORT_PRESETS[choice.value].join(', '),
          })}
        </Caption>
      )}
      {scan && <PortResults report={scan.result} status={scan.status} />}
      {scan?.savedResult && <ShareScanButton result={scan.savedResult} />}
    </FormBody>
  );
}

export function PortCheckScreen({ route }: ScreenProps<'PortCheck'>) {
  return (
    <Screen header={<ToolHeader kind="ports" />}>
      <LocalNetworkGate>
        <PortCheckForm prefill={route.params} />
      </LocalNetworkGate>
    </Screen>
  );
}
