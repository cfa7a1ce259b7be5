import { render } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FIXTURE_CATALOG_FILE } from '../../../test/fixtureCatalog';
import { ServicesContext } from '../../services/useServices';
import { ContentHiddenContext } from './contentVisibility';
import { useBackPress } from './useBackPress';

function BackConsumer({ onBackPress }: { onBackPress: () => void }) {
  useBackPress(onBackPress);
  return null;
}

test.each([
  ['visible', 'takes', false, ['second']],
  ['hidden', 'passes on', true, ['first']],
])('a %s component that mounts last %s the press', (_state, _action, isHidden, expectedCalls) => {
  const services = createFakeServices({ bundledCatalog: FIXTURE_CATALOG_FILE });
  const calls: string[] = [];
  render(
    <ServicesContext value={services}>
      <BackConsumer onBackPress={() => calls.push('first')} />
      <ContentHiddenContext value={isHidden}>
        <BackConsumer onBackPress={() => calls.push('second')} />
      </ContentHiddenContext>
    </ServicesContext>,
  );

  services.backButton.press();

  expect(calls).toEqual(expectedCalls);
});
