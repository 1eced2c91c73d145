import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shield from 'lucide-react-native/icons/shield';

import type { SosFlag } from '@/api/types';

export const FLAG_APPEARANCE: Record<SosFlag, { icon: LucideIcon; tone: 'error' | 'info' }> = {
  medicalNeeded: { icon: HeartPulse, tone: 'error' },
  policeNeeded: { icon: Shield, tone: 'info' },
};
