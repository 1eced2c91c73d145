import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SosEvent } from '@/api/types';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useNoteDrafts } from '@/hooks/use-note-drafts';
import { useServices } from '@/hooks/use-services';
import { useIsKeyboardConstrained, useIsLargeText } from '@/hooks/use-window-class';
import { isolateText } from '@/lib/formatting';
import { MAX_NOTE_LENGTH } from '@/lib/input-rules';
import { isLongName } from '@/lib/sos-text';

interface ResolveSheetProps {
  event: SosEvent;
  onClose: () => void;
}

export const ResolveSheet = ({ event, onClose }: ResolveSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { actions, playHaptic } = useServices();
  const isKeyboardConstrained = useIsKeyboardConstrained();
  const isLargeText = useIsLargeText();
  const noteDrafts = useNoteDrafts();
  const { control, getValues, subscribe } = useForm({
    defaultValues: { note: noteDrafts.get(event.id) ?? '' },
  });
  const hasArrival = event.responders.some(({ state }) => state === 'arrived');
  const title =
    isLargeText || isLongName(event.personName)
      ? t('resolve.shortTitle')
      : t('resolve.title', { personName: isolateText(event.personName) });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => noteDrafts.set(event.id, values.note),
      }),
    [event.id, noteDrafts, subscribe]
  );

  const resolveEvent = (): void => {
    playHaptic('success');
    actions.resolveEvent(event.id, getValues('note'));
    noteDrafts.delete(event.id);
    onClose();
  };

  return (
    <Sheet title={title} description={t('resolve.body')} onClose={onClose}>
      {!hasArrival && !isKeyboardConstrained && (
        <Banner tone="warning" icon={TriangleAlert} title={t('resolve.nobodyArrived')} />
      )}
      <TextField
        isInSheet
        isMultiline
        control={control}
        name="note"
        label={t('resolve.note')}
        placeholder={t('resolve.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Button icon={Check} label={t('actions.resolve')} onPress={resolveEvent} />
      <Button variant="outline" label={t('resolve.keepActive')} onPress={onClose} />
    </Sheet>
  );
};
