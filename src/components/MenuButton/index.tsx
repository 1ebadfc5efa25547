import {type ReactElement, useState} from 'react';

import {Icon, type IconName} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
  /** Disables the item, and is shown under its label. */
  disabledReason?: string;
}

interface Props {
  /** What the menu acts on. */
  title: string;
  items: MenuItem[];
  color?: string;
}

/** A three-dot button that opens a sheet of actions. */
export function MenuButton({title, items, color}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color={color}
        label={translate('common.optionsFor', {label: title})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard>
            {items.map(item => {
              const itemColor = item.isDestructive
                ? colors.danger
                : colors.text;
              return (
                <ListRow
                  key={item.label}
                  title={item.label}
                  titleColor={itemColor}
                  subtitle={item.disabledReason}
                  leading={<Icon name={item.icon} color={itemColor} />}
                  disabled={item.disabledReason !== undefined}
                  onPress={() => {
                    setIsOpen(false);
                    item.onPress();
                  }}
                />
              );
            })}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
