import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from './Dialog';
import { useOverlayState } from './overlayStore';
import { Toast } from './Toast';

/** Draws sheets, the toast and dialogs above `children`, and hides covered layers from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const dialog = useOverlayState((state) => state.dialogs[0]);
  const isSheetOpen = useOverlayState((state) => state.openSheetCount > 0);

  return (
    <>
      <View collapsable={false} aria-hidden={dialog !== undefined} style={styles.layer}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={isSheetOpen} style={styles.layer}>
            {children}
          </View>
        </PortalProvider>
        <Toast />
      </View>
      {dialog && <Dialog key={dialog.title} dialog={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
