import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, space, widths } from '../../styles';

/** One column under a floating bar; on a tablet, the overview and the bar make a side pane. */
const ComparisonLayout = ({ overview, offers, bar, pull, touchHandlers }) => {
  const { tablet } = useLayout();
  const [barHeight, setBarHeight] = useState(0);

  return (
    <View testID="comparison" style={styles.panes} {...touchHandlers}>
      {tablet && (
        <View style={styles.side}>
          <ScrollView contentContainerStyle={styles.content}>
            {overview}
            {bar}
          </ScrollView>
        </View>
      )}
      <View style={styles.main}>
        <ScrollView
          refreshControl={<RefreshControl {...pull} />}
          contentContainerStyle={styles.content}
        >
          {!tablet && overview}
          {offers}
          {!tablet && bar && <View style={{ height: barHeight }} />}
        </ScrollView>
        {!tablet && bar && (
          <View
            style={styles.floating}
            onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
          >
            <View style={styles.backing} />
            {bar}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { ...widths.page, flex: 1, flexDirection: 'row' },
  side: { width: '50%', maxWidth: 400 },
  main: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.side, paddingVertical: space.lg },
  floating: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  // Hides the sliver of the list that would show below the bar.
  backing: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -space.md,
    height: space.xxl,
    backgroundColor: colors.page,
  },
});

export default ComparisonLayout;
