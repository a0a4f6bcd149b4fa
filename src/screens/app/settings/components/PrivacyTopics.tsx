import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { privacyTopics } from '@/lib/settings/privacyText';
import { useApp } from '@/stores/useApp';

export function PrivacyTopics() {
  return privacyTopics(useApp().device.platform).map(({ title, text }) => (
    <Card key={title} title={title} className="gap-1 border border-border">
      <Text tone="muted">{text}</Text>
    </Card>
  ));
}
