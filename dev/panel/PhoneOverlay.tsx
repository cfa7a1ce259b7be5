import { useStore } from 'zustand';

import type { SectionProps } from './controls';

/** Draws what the system would: the camera cutout, the home bar and the app switcher's cover. */
export function PhoneOverlay({ fakes }: SectionProps) {
  const { appState, isPrivacyOverlayEnabled } = useStore(fakes.device);

  return (
    <>
      <div className="phone-island" />
      <div className="phone-home-bar" />
      {appState !== 'active' && (
        <button
          className="phone-cover"
          data-opaque={isPrivacyOverlayEnabled}
          onClick={() => fakes.appState.setState('active')}
        >
          {appState === 'background' ? 'In the background. Click to return.' : 'System prompt'}
        </button>
      )}
    </>
  );
}
