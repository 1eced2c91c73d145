import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/hooks/use-services';
import { MAX_LABEL_LENGTH } from '@/lib/input-rules';

interface LabelSheetProps {
  /** Owned by the screen, so that swiping the sheet away keeps the typed text. */
  form: UseFormReturn<{ label: string }>;
  onClose: () => void;
}

export const LabelSheet = ({ form, onClose }: LabelSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { playHaptic, session } = useServices();

  const saveLabel = (): void => {
    playHaptic('success');
    session.setDeviceLabel(form.getValues('label'));
    form.reset(form.getValues());
    onClose();
  };

  const discardChanges = (): void => {
    form.reset();
    onClose();
  };

  return (
    <Sheet title={t('guardLabel.title')} description={t('guardLabel.audience')} onClose={onClose}>
      <TextField
        isInSheet
        control={form.control}
        name="label"
        icon={Tag}
        label={t('guardLabel.title')}
        placeholder={t('guardLabel.example')}
        maxLength={MAX_LABEL_LENGTH}
        onSubmit={saveLabel}
      />
      <Button label={t('guardLabel.save')} onPress={saveLabel} />
      <Button variant="outline" label={t('common.cancel')} onPress={discardChanges} />
    </Sheet>
  );
};
