import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/primitives/Icon';
import { IconBadge } from '../../components/primitives/IconBadge';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../theme/tokens';

interface StatementProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A titled paragraph in a `ListGroup`. */
export function Statement({ icon, title, message }: StatementProps) {
  return (
    <View style={styles.statement}>
      <View style={styles.header}>
        <IconBadge name={icon} />
        <Text role="heading" variant="rowLabel" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
