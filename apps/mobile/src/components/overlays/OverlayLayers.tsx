import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createOverlayStore,
  OverlayStoreContext,
  useOverlayState,
} from '../../hooks/ui/overlayStore';
import { CelebrationHost } from './CelebrationHost';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Stacks sheets, toasts, the dialog and celebrations above `children`, in that order. */
export function OverlayLayers({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayStoreContext value={store}>
      <PortalProvider shouldAddRootHost={false}>
        <ContentLayers>{children}</ContentLayers>
      </PortalProvider>
      <DialogHost />
      <CelebrationHost />
    </OverlayStoreContext>
  );
}

/** Hides from screen readers whatever a sheet or the dialog covers. */
function ContentLayers({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useOverlayState((state) => state.openSheetCount > 0);
  const isDialogOpen = useOverlayState((state) => state.dialog !== null);
  return (
    <View aria-hidden={isDialogOpen} collapsable={false} style={styles.layer}>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.layer}>
        {children}
      </View>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.sheets]}>
        <PortalHost name="root" />
      </View>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 }, sheets: { pointerEvents: 'box-none' } });
