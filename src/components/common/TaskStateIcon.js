import {
  CircleCheckIcon,
  CircleIcon,
  HourglassIcon,
  LockIcon,
  MapPinIcon,
  UserRoundIcon,
} from '../../ui/icons';
import { useColors } from '../../ui/useTheme';

const STATE_ICONS = {
  actionable: { Icon: CircleIcon, color: 'edge', scale: 1.2 },
  done: { Icon: CircleCheckIcon, color: 'primary', scale: 1.2 },
  blocked: { Icon: LockIcon, color: 'edge', scale: 1 },
  delegated: { Icon: UserRoundIcon, color: 'textMuted', scale: 1 },
  deferred: { Icon: HourglassIcon, color: 'edge', scale: 1 },
  away: { Icon: MapPinIcon, color: 'edge', scale: 1 },
};

export function TaskStateIcon({ state, size = 22 }) {
  const colors = useColors();
  const { Icon, color, scale } = STATE_ICONS[state];
  return <Icon size={size * scale} strokeWidth={1.8} color={colors[color]} />;
}
