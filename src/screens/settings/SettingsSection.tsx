import type { ReactNode } from 'react';
import { Column, SectionHeading } from '../../components';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <Column gap="none">
      <SectionHeading title={title} />
      {children}
    </Column>
  );
}
