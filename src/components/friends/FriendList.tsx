import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { PAGE_MARGIN, SPACING } from '../../theme/tokens';
import type { Friend } from '../../types/friends';

/** In screen heights. The default of 21 would mount nearly all of 200 rows. */
const RENDER_WINDOW_SIZE = 5;

/** A `gap` style would leave offsets that belong to no row, and FlatList then mounts every row. */
function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized list of friends that fills the screen's body. */
export function FriendList(props: FlatListProps<Friend>): ReactNode {
  return (
    <FlatList
      keyExtractor={({ friendId }) => friendId}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN, paddingTop: SPACING.xs },
  header: { paddingBottom: SPACING.sm },
  separator: { height: SPACING.sm },
});
