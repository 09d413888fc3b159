import { screen } from '@testing-library/react-native';

import { PreferencesSection } from '@/features/settings/components/preferences-section';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { FixCard } from './fix-card';

test('shows coordinates with a decimal comma in Spanish', async () => {
  await renderScreen(
    <>
      <PreferencesSection />
      <FixCard fix={{ latitude: 39.8561, longitude: -104.6737, accuracy: 12 }} />
    </>,
  );

  await pressControl('Español', 'radio');

  expect(await screen.findByText('-104,67370°')).toBeOnTheScreen();
});
