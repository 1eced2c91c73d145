import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SosEvent, SosFlag } from '@/api/types';
import { FLAG_APPEARANCE } from '@/components/common/flag-appearance';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useUnsentActions } from '@/hooks/use-events';
import { useServices } from '@/hooks/use-services';

const getToggleClassName = tva({
  base: 'flex-1 flex-row items-center justify-center gap-1 rounded-xl',
  variants: {
    // The padding makes up for the border's width, so that toggling moves nothing.
    tone: {
      off: 'border border-control-outline px-[9px] py-[3px]',
      error: 'border-2 border-error bg-error-surface px-2 py-0.5',
      info: 'border-2 border-info bg-info-surface px-2 py-0.5',
    },
    isUnsent: { true: 'border-dashed', false: 'border-solid' },
  },
});

interface FlagToggleProps {
  event: SosEvent;
  flag: SosFlag;
}

export const FlagToggle = ({ event, flag }: FlagToggleProps): ReactNode => {
  const { t } = useTranslation();
  const { actions, playHaptic } = useServices();
  const isUnsent = useUnsentActions(event.id).some(
    (action) => action.type === 'setFlag' && action.flag === flag
  );
  const { icon, tone } = FLAG_APPEARANCE[flag];
  const isChecked = event[flag];
  const color = isChecked ? tone : 'foreground';

  const toggleFlag = (): void => {
    playHaptic('keyPress');
    actions.setFlag(event.id, flag, !isChecked);
  };

  return (
    <Pressable
      role="switch"
      aria-checked={isChecked}
      accessibilityHint={t('flags.hint')}
      className={getToggleClassName({ tone: isChecked ? tone : 'off', isUnsent })}
      onPress={toggleFlag}
    >
      <Icon as={isChecked ? Check : icon} color={color} size={18} />
      <Text size="label" weight="semibold" color={color} className="shrink">
        {t(`flags.${flag}.name`)}
      </Text>
    </Pressable>
  );
};
