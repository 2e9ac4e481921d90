import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ErrorText,
  KeyValueRow,
  SectionHeading,
  Sheet,
} from '../../components';
import { useCopyText, usePhone, useStoreSelector } from '../../hooks';
import { selectShellBlock } from '../../redux';
import type { DiscoveredService } from '../../types';
import { getServiceHost, getServiceUrl, isSshService } from '../../utils';
import { describeServiceType } from './scan-wording';

interface ServiceActionsProps {
  service: DiscoveredService;
  host: string;
  onClose: () => void;
}

interface ServiceSheetProps {
  service: DiscoveredService;
  visible: boolean;
  onClose: () => void;
}

function ServiceActions({ service, host, onClose }: ServiceActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = usePhone();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const isShellGranted = useStoreSelector(selectShellBlock) === null;
  const port = service.port || undefined;
  const url = getServiceUrl(service);

  function openPortCheck() {
    onClose();
    navigation.navigate('PortCheck', { host, port });
  }

  function addShellHost() {
    onClose();
    navigation.navigate('ShellHostForm', {
      prefill: { label: service.name, address: host, port },
    });
  }

  return (
    <Column>
      {url !== null && (
        <Button
          compact
          label={t('discovery.openWebPage')}
          onPress={() => links.openUrl(url).catch(() => setHasLinkFailed(true))}
        />
      )}
      {hasLinkFailed && (
        <ErrorText message={t('discovery.linkFailed')} align="center" />
      )}
      {isShellGranted && isSshService(service) && (
        <Button
          compact
          label={t('discovery.addShellHost')}
          onPress={addShellHost}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t('discovery.openPortCheck')}
        onPress={openPortCheck}
      />
    </Column>
  );
}

export function ServiceSheet({ service, visible, onClose }: ServiceSheetProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const host = getServiceHost(service);

  function renderField(
    label: string,
    value: string | null,
    key: string | number = label,
  ) {
    return value === null ? null : (
      <KeyValueRow
        key={key}
        label={label}
        value={value}
        mono
        onCopy={copyText}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={service.name}
      subtitle={describeServiceType(service.type, t)}
      onClose={onClose}
    >
      <Column gap="none">
        {renderField(t('discovery.field.type'), service.type)}
        {renderField(t('discovery.field.host'), service.hostName)}
        {service.addresses.map(address =>
          renderField(t('discovery.field.address'), address, address),
        )}
        {service.port > 0 &&
          renderField(t('discovery.field.port'), String(service.port))}
        {renderField(t('discovery.field.url'), getServiceUrl(service))}
      </Column>
      {host !== null && (
        <ServiceActions service={service} host={host} onClose={onClose} />
      )}
      {service.txt.length > 0 && (
        <Column gap="none">
          <SectionHeading title={t('discovery.txtRecord')} />
          {service.txt.map(([key, value], index) =>
            renderField(key, value, index),
          )}
        </Column>
      )}
    </Sheet>
  );
}
