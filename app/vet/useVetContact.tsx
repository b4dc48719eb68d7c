import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/contexts/TodayContext';
import type { Pet, VetContact } from '@/data/pet';
import { useAppStore } from '@/hooks/useAppStore';
import type { VetChannel } from '@/lib/forms/vet-contact-form';
import { createVetEmail } from '@/lib/i18n/vet-email';
import { createEmailUrl, createPhoneUrl } from '@/lib/rules/contact-urls';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectLatestCheckIn } from '@/lib/store/selectors/check-ins';

import { ContactFailureSheet } from './ContactFailureSheet';
import { VetContactSheet } from './VetContactSheet';

type VetActions = {
  callVet: () => void;
  emailVet: () => void;
  callNumber: (phone: string) => void;
};

/** Each action first asks for the contact detail that it lacks, and then continues. */
export function useVetContact(pet: Pet): VetActions {
  const localization = useLocalization();
  const { links } = useServices();
  const { openSheet } = useSheet();
  const today = useToday();
  const store = useAppStore();

  function openContactUrl(channel: VetChannel, address: string, url: string | null): void {
    const showAddress = (): void =>
      openSheet(<ContactFailureSheet channel={channel} address={address} />);
    if (url === null) showAddress();
    else links.openUrl(url).catch(showAddress);
  }

  function callNumber(phone: string): void {
    openContactUrl('phone', phone, createPhoneUrl(phone));
  }

  function callVet({ vetPhone }: VetContact): void {
    if (vetPhone) callNumber(vetPhone);
    else openSheet(<VetContactSheet pet={pet} channel="phone" onSaved={callVet} />);
  }

  function emailVet({ vetName, vetEmail }: VetContact): void {
    if (!vetEmail) {
      openSheet(<VetContactSheet pet={pet} channel="email" onSaved={emailVet} />);
      return;
    }
    const latestCheckIn = selectLatestCheckIn(store.getState(), pet.id);
    const openAlerts = selectOpenAlerts(store.getState(), pet.id);
    const draft = createVetEmail(
      { pet: { ...pet, vetName }, latestCheckIn, openAlerts, today },
      localization,
    );
    openContactUrl('email', vetEmail, createEmailUrl(vetEmail, draft));
  }

  return { callVet: () => callVet(pet), emailVet: () => emailVet(pet), callNumber };
}
