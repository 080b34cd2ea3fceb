import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconGauge from '@tabler/icons-react-native/IconGauge';

const AT_RISK = {
  color: 'danger',
  ground: 'danger',
  edge: 'danger',
  onGround: 'onAccent',
  icon: IconAlertTriangle,
} as const;

/** How each risk level shows: as text on a card, and as a bar. */
export const LEVEL_LOOKS = {
  overdue: AT_RISK,
  overloaded: AT_RISK,
  tight: {
    color: 'warning',
    ground: 'warningSoft',
    edge: 'warning',
    onGround: 'warning',
    icon: IconGauge,
  },
  fine: { color: 'text', ground: 'separator', edge: 'outline', onGround: 'text', icon: null },
} as const;
