import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';

import { radii, useColors } from '@/shared/theme';

import { type ButtonVariant, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

export type MenuItem = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDestructive?: boolean;
};

type MenuProps = {
  /** The accessible name of the button that opens the menu. */
  label: string;
  items: readonly MenuItem[];
  icon?: LucideIcon;
  variant?: ButtonVariant;
};

export function Menu({ label, items, icon = Ellipsis, variant = 'neutral' }: MenuProps) {
  const { t } = useTranslation('common');
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  // Paper removes its Android back listener whenever `onDismiss` changes.
  const closeMenu = useCallback(() => setIsOpen(false), []);
  const button = (
    <IconButton icon={icon} label={label} variant={variant} onPress={() => setIsOpen(true)} />
  );

  // A closed menu mounts no portal, which matters when every list row has one.
  if (!isOpen) return button;
  return (
    <PaperMenu
      visible
      anchor={button}
      anchorPosition="bottom"
      mode="flat"
      // The app is edge-to-edge, so the anchor's position already includes the status bar.
      statusBarHeight={0}
      keyboardShouldPersistTaps="handled"
      onDismiss={closeMenu}
      overlayAccessibilityLabel={t('actions.dismiss')}
      contentStyle={{
        marginTop: 4,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.divider,
      }}
    >
      <View role="menu" aria-label={label}>
        {items.map((item) => (
          <Pressable
            key={item.label}
            role="menuitem"
            onPress={() => {
              closeMenu();
              item.onPress();
            }}
            className="min-h-12 min-w-52 flex-row items-center gap-3 px-5 active:opacity-60"
          >
            {item.icon && <Icon icon={item.icon} color={item.isDestructive ? 'danger' : 'muted'} />}
            <Text variant="label" color={item.isDestructive ? 'danger' : 'ink'}>
              {item.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </PaperMenu>
  );
}
