import { Text } from 'react-native';

import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/useServices';

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <Text>Sentei</Text>
    </ServicesContext>
  );
}
