import { Button, ButtonRow } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { PrivacyTopics } from '@/screens/app/settings/components/PrivacyTopics';
import { useApp } from '@/stores/useApp';

const APPLE_STANDARD_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** The stores expect these beside a subscription. Privacy opens above the paywall, which stays. */
export function LegalLinks() {
  const { platform, openLink } = useApp().device;
  const privacy = useSheet();

  return (
    <>
      <ButtonRow>
        <Button variant="ghost" label="Privacy" onPress={privacy.open} />
        {platform === 'ios' && (
          <Button
            variant="ghost"
            label="Terms of use"
            onPress={() => openLink(APPLE_STANDARD_TERMS)}
          />
        )}
      </ButtonRow>
      <SheetModal {...privacy}>
        <Sheet title="Privacy">
          <PrivacyTopics />
        </Sheet>
      </SheetModal>
    </>
  );
}
