import { type PropsWithChildren, useMemo } from 'react';
import { ScopedVariables, useUniwind } from 'uniwind';
import { GROUP_COLORS } from '@/lib/settings/groupColors';
import { THEMES } from '@/lib/settings/themes';
import type { GroupColor } from '@/types/item.types';

const NONE: Record<string, string> = {};

/** Makes a group's colour the accent of everything inside. */
export function Tint({
  color,
  children,
}: PropsWithChildren<{ color: GroupColor | null | undefined }>) {
  const { isDark } = THEMES[useUniwind().theme];
  const variables = useMemo(() => {
    const accent = color && GROUP_COLORS[color][isDark ? 'dark' : 'light'];
    return accent ? { '--accent': accent, '--color-accent': accent } : NONE;
  }, [color, isDark]);

  return <ScopedVariables variables={variables}>{children}</ScopedVariables>;
}
