import { Providers } from './src/bootstrap/Providers';
import { Toasts } from './src/components/Toasts';
import { Navigation } from './src/navigation/Navigation';
import type { AppStore } from './src/redux/store';

export default function App({ store }: { store: AppStore }) {
  return (
    <Providers store={store}>
      <Navigation />
      <Toasts />
    </Providers>
  );
}
