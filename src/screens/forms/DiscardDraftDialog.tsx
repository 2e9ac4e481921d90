import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Text } from '../../components';

interface DiscardDraftDialogProps {
  title: string;
  /** The screen can be left freely while this is empty. */
  draft: string;
}

/** Asks before the screen is left with a draft, which it shows so that it can be copied. */
export function DiscardDraftDialog({ title, draft }: DiscardDraftDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(draft !== '', ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <Dialog
        visible
        tone="down"
        title={title}
        cancelLabel={t('common.keepEditing')}
        confirm={{
          label: t('common.discard'),
          onPress: () => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          },
        }}
        onCancel={() => setBlockedAction(null)}
      >
        <Text tone="secondary" align="center" numberOfLines={6} selectable>
          {draft}
        </Text>
      </Dialog>
    )
  );
}
