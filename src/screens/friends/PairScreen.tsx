import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Flex';
import { PairConfirmation } from '../../components/friends/PairConfirmation';
import { usePalette } from '../../theme/paletteContext';
import { PAGE_MARGIN, RADIUS } from '../../theme/tokens';
import type { StackScreenProps } from '../../types/routes';

/** The confirm sheet for a scanned code or an opened pairing link. */
export function PairScreen({ route, navigation }: StackScreenProps<'Pair'>): ReactNode {
  const { token } = route.params;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const closeSheet = (): void => navigation.goBack();

  return (
    <GestureHandlerRootView style={[styles.scrim, { backgroundColor: palette.scrim }]}>
      <Sheet
        enablePanDownToClose
        // By default the sheet is one accessibility element, which hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        onClose={closeSheet}
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, { backgroundColor: palette.card }]}
      >
        <BottomSheetScrollView>
          <Column
            gap="md"
            role="dialog"
            aria-label="Add a friend"
            style={[styles.content, { marginBottom: insets.bottom }]}
          >
            <View style={[styles.handle, { backgroundColor: palette.control }]} />
            <PairConfirmation key={token} token={token} />
            <Button variant="outlined" label="Close" onPress={closeSheet} />
          </Column>
        </BottomSheetScrollView>
      </Sheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { padding: PAGE_MARGIN },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.round },
});
