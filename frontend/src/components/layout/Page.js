import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance.js';
import { makeStyles } from '../../theme/index.js';
import { Column } from './Column.js';
import { OfflineStrip } from './OfflineStrip.js';
import { PageHeader } from './PageHeader.js';

/**
 * A screen: header, content and a `footer` that stays above the keyboard. With `scroll={false}` the
 * children fill the page edge to edge, for a list or a map that minds `useBottomClearance` itself.
 */
export function Page({ scroll = true, width, footer, checkedAt, children, ...header }) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <PageHeader width={width} {...header} />
      <OfflineStrip checkedAt={checkedAt} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, !footer && { paddingBottom: clearance }]}
        >
          <Column width={width} style={styles.content}>
            {children}
          </Column>
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: clearance }]}>
          <Column width={width} style={styles.footerContent}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.xl, paddingVertical: space.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
