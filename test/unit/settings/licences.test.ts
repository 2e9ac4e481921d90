import path from 'node:path';
import { dependencies } from '../../../package.json';
import { collectLicences } from '../../../scripts/collect-licences';

const licences = collectLicences(path.join(__dirname, '../../..'));
const names = licences.map(({ name }) => name);

test('every production dependency but the app’s own module is listed', () => {
  expect(
    Object.keys(dependencies).filter(name => !names.includes(name)),
  ).toEqual(['lanward-native']);
});

test('a development dependency is not listed', () => {
  expect(names).not.toContain('@playwright/test');
});

test('the fonts come first, with their licence text', () => {
  expect(licences[0].paragraphs.join(' ')).toContain('SIL Open Font License');
});
