import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';

/** Lucide equivalents of the Material icons that the date and time pickers request by name. */
const ICONS_BY_NAME: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'clock-outline': Clock,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

type PaperIconProps = { name: string; color?: string; size: number };

export function renderPaperIcon({ name, color, size }: PaperIconProps) {
  const Glyph = ICONS_BY_NAME[name];
  return Glyph ? <Glyph color={color} size={size} /> : null;
}
