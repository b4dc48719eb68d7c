import { createVetContactFormSchema, getVetContactFormValues } from '@/lib/forms/vet-contact-form';
import { getLocalization } from '@/lib/i18n/localization';
import { TEST_LOCALE } from '@/test/support/test-services';

function parseForm(contact, requiredChannel) {
  const schema = createVetContactFormSchema(getLocalization('en', TEST_LOCALE), requiredChannel);
  return schema.safeParse(getVetContactFormValues(contact));
}

test('a blank field becomes an explicit undefined, which clears the stored value', () => {
  expect(parseForm({ vetName: ' ' }).data).toHaveProperty('vetName', undefined);
});

test('the phone number keeps its formatting', () => {
  expect(parseForm({ vetPhone: ' (202) 555-0100 ' }).data.vetPhone).toBe('(202) 555-0100');
});

test.each([
  ['phone', 'vetPhone', 'Enter the number to call.'],
  ['email', 'vetEmail', 'Enter the address to write to.'],
])('the %s channel requires only %s', (channel, fieldName, message) => {
  expect(parseForm(undefined, channel).error.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});

test.each(["o'brien+pets@clinic.example.com", 'praxis@tierärztin.example'])(
  'accepts the address %s',
  (vetEmail) => {
    expect(parseForm({ vetEmail }).success).toBe(true);
  },
);

test.each([
  'clinic',
  'vet@example',
  'vet@example..com',
  'a b@example.com',
  'a@example.com,b@example.com',
])('rejects the address %s', (vetEmail) => {
  expect(parseForm({ vetEmail }).error.issues).toMatchObject([
    { message: 'Enter an email address like name@example.com.' },
  ]);
});
