import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { useHugeText } from './base/room';
import { Tappable } from './base/Tappable';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName | ReactElement;
  /** Rings the disc. */
  colour?: string;
  danger?: boolean;
  /** In place of the chevron: a control of its own, beside the row's. */
  aside?: ReactNode;
  /** Off inside a Group, which rules its rows itself. */
  ruled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  colour,
  danger = false,
  aside,
  ruled = true,
  onPress,
}: Props): ReactElement {
  const tone = danger ? 'danger' : 'ink';
  const bare = useHugeText();
  const layout = 'min-h-target flex-row items-center gap-2.5';
  const content = (
    <>
      {icon && !bare && (
        <Box
          className="h-[34px] w-[34px] items-center justify-center rounded-full border-2 border-fill bg-fill"
          style={colour ? { borderColor: colour } : undefined}
        >
          {typeof icon === 'string' ? <Icon name={icon} size={18} tone={tone} /> : icon}
        </Box>
      )}
      <Box className="flex-1">
        <AppText size="body" face="label" tone={tone}>
          {title}
        </AppText>
        {!!detail && <AppText tone="secondary">{detail}</AppText>}
      </Box>
      {onPress && !aside && !bare && <Icon name="chevron-right" tone="hint" />}
    </>
  );
  return (
    <Box
      className={`flex-row flex-wrap items-center justify-end gap-x-2 ${ruled ? 'border-b border-rule py-1.5' : ''}`}
    >
      {onPress ? (
        <Tappable grows={9} onPress={onPress} className={`${layout} active:bg-fill`}>
          {content}
        </Tappable>
      ) : (
        <Box grows={9} className={layout}>
          {content}
        </Box>
      )}
      {aside}
    </Box>
  );
}
