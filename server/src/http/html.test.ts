import { expect, test } from 'vitest';
import { html } from './html';

test('text is escaped in content and in attributes', () => {
  const text = `"<b>'&`;
  const escapedText = '&quot;&lt;b&gt;&#39;&amp;';
  expect(html`<p title="${text}">${text}</p>`.markup).toBe(`<p title="${escapedText}">${escapedText}</p>`);
});

test('nested templates are escaped once', () => {
  const items = ['<', '>'].map((text) => html`<b>${text}</b>`);
  expect(html`<p>${items}</p>`.markup).toBe('<p><b>&lt;</b><b>&gt;</b></p>');
});

test('false and undefined render nothing, and zero renders', () => {
  expect(html`${false}${undefined}${0}`.markup).toBe('0');
});
