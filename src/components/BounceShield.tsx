import { cn } from 'heroui-native/utils';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { BOUNCE_MS } from '@/lib/logs/bounce';

/** For something that a tap can bring up under the finger: a bounce passes through it. */
export function BounceShield({ className, ...props }: ViewProps) {
  const [isNew, setIsNew] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View className={cn(isNew && 'pointer-events-none', className)} {...props} />;
}
