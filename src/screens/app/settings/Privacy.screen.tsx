import { Page } from '@/layouts/Page.layout';
import { PrivacyTopics } from './components/PrivacyTopics';

export function PrivacyScreen() {
  return (
    <Page title="Privacy">
      <PrivacyTopics />
    </Page>
  );
}
