import { createEmailUrl, createPhoneUrl } from '@/lib/rules/contact-urls';

describe('createPhoneUrl', () => {
  test.each([
    ['(202) 555-0100', 'tel:2025550100'],
    ['01.99.00.12.34', 'tel:0199001234'],
    ['030 / 123 45–67', 'tel:0301234567'],
    ['+49 (0)30 1234567', 'tel:+49301234567'],
    ['0049 (0) 30 1234567', 'tel:0049301234567'],
    ['+49-(0)30-1234567', 'tel:+49301234567'],
    ['(+49) (0)30 1234567', 'tel:+49301234567'],
    ['(0)30 1234567', 'tel:0301234567'],
    ['+39 06 1234567', 'tel:+39061234567'],
    ['555 0100 ext. 12', 'tel:5550100,12'],
    ['555 0100, ext. 12', 'tel:5550100,12'],
    ['555 0100 #12', 'tel:5550100,12'],
  ])('converts "%s" to %s', (phone, expectedUrl) => {
    expect(createPhoneUrl(phone)).toBe(expectedUrl);
  });

  test('ignores the direction marks and non-breaking separators of a pasted number', () => {
    expect(createPhoneUrl('\u202a+1\u00a0(202)\u00a0555\u20110100\u202c')).toBe('tel:+12025550100');
  });

  test.each([
    '',
    '12',
    'reception',
    '555+0100',
    '030 1234567 or 030 7654321',
    '030 1234567 / 030 7654321',
    '5550100, 5550199',
    '030 1234567; 01711234567',
  ])('returns null for "%s"', (phone) => {
    expect(createPhoneUrl(phone)).toBeNull();
  });
});

describe('createEmailUrl', () => {
  test('percent-encodes the subject and the body, with CRLF line breaks', () => {
    const url = createEmailUrl('vet@example.com', { subject: 'a&b=c ü', body: '1+1\n#2' });

    expect(url).toBe('mailto:vet@example.com?subject=a%26b%3Dc%20%C3%BC&body=1%2B1%0D%0A%232');
  });

  test('percent-encodes reserved characters in the address', () => {
    const url = createEmailUrl('cats&dogs?@example.com', { subject: '', body: '' });

    expect(url).toBe('mailto:cats%26dogs%3F@example.com?subject=&body=');
  });
});
