import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEME } from '../../../constants/paper-theme';
import { AdaptersProvider } from '../../../hooks/useAdapters';

/** Renders `element` as the focused screen of a router. */
export function renderInput(element, adapters = {}) {
  renderRouter({
    index: () => (
      <AdaptersProvider value={adapters}>
        <PaperProvider theme={PAPER_THEME}>{element}</PaperProvider>
      </AdaptersProvider>
    ),
  });
}

export function pressButtons(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}
