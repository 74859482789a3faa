import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../app/src/components/ui';
import { PALETTES } from '../../app/src/constants/colors';
import { CONTENT_COLUMN, GUTTER, RADIUS, SPACE } from '../../app/src/constants/layout';
import type { DevClient } from './devClient';
import { DevPanel } from './DevPanel';
import type { NetworkMode } from './networkFaults';

/** A handle at the right edge that opens the development tools. It uses none of the app's providers. */
export function DevMenu({ client }: { client: DevClient }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [networkMode, setNetworkMode] = useState<NetworkMode>('online');
  const close = (): void => setIsOpen(false);

  async function changeNetworkMode(mode: NetworkMode): Promise<void> {
    await client.setNetworkMode(mode);
    setNetworkMode(mode);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        hitSlop={SPACE.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, networkMode !== 'online' && styles.faultHandle]}
      >
        <Icon name="tool" size={12} color={networkMode === 'online' ? 'onBrand' : 'onDanger'} />
      </Pressable>
      {isOpen && (
        <Modal transparent onRequestClose={close}>
          <Pressable
            role="button"
            aria-label="Dismiss the dev menu"
            onPress={close}
            style={styles.backdrop}
          />
          <View style={styles.panel}>
            <ScrollView contentContainerStyle={styles.content}>
              <DevPanel
                client={client}
                networkMode={networkMode}
                onChangeNetworkMode={changeNetworkMode}
                onClose={close}
              />
            </ScrollView>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 18,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.badge,
    borderBottomLeftRadius: RADIUS.badge,
    backgroundColor: PALETTES.light.brand,
  },
  faultHandle: { backgroundColor: PALETTES.light.dangerFill },
  backdrop: { flex: 1, backgroundColor: PALETTES.light.scrim, opacity: 0.5 },
  panel: { height: '82%', backgroundColor: PALETTES.light.page },
  content: { ...CONTENT_COLUMN, gap: SPACE.md, padding: GUTTER, paddingBottom: 2 * SPACE.xxxl },
});
