import { markup } from '@/lib/reports/pdf/markup';

test('escapes text in attributes and content', () => {
  expect(markup`<p title="${'"a"'}">${'<b>&'}</p>`.source).toBe(
    '<p title="&quot;a&quot;">&lt;b&gt;&amp;</p>',
  );
});

test('escapes the text of nested markup and arrays exactly once', () => {
  expect(markup`${[markup`<b>${'&'}</b>`, ['<']]}`.source).toBe('<b>&amp;</b>&lt;');
});

test('renders zero, but nothing for false and undefined', () => {
  expect(markup`${false}${0}${undefined}`.source).toBe('0');
});
