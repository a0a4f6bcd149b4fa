import { Alert } from 'heroui-native/alert';
import { type Action, Button } from './Button';

interface BannerProps {
  title: string;
  message: string;
  action: Action;
  /** A quieter second button. */
  alternative?: Action;
}

/** Something that needs the user's attention, with the button that deals with it. */
export function Banner({ title, message, action, alternative }: BannerProps) {
  return (
    <Alert
      status="warning"
      className="flex-wrap items-center justify-end border border-warning/60 p-4"
    >
      <Alert.Indicator className="pt-0" />
      <Alert.Content className={alternative ? 'min-w-4/5' : 'min-w-32'}>
        <Alert.Title className="font-semibold text-foreground">{title}</Alert.Title>
        <Alert.Description>{message}</Alert.Description>
      </Alert.Content>
      {alternative && <Button variant="secondary" {...alternative} />}
      <Button {...action} className="min-w-16" />
    </Alert>
  );
}
