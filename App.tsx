import { Providers } from './src/bootstrap/Providers';
import { Toasts } from './src/components/Toasts';
import { Navigation } from './src/navigation/Navigation';
import type { AppStore } from './src/redux/store';

interface Props {
  store: AppStore;
  /** Called once there is more to show than the logo. */
  onStarted?(): void;
}

export default function App({ store, onStarted }: Props) {
  return (
    <Providers store={store}>
      <Navigation onStarted={onStarted} />
      <Toasts />
    </Providers>
  );
}
