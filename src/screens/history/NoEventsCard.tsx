import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/layout/Section';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';

export function NoEventsCard() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <View style={styles.section}>
      <Section title={t('history.events.title')}>
        <Card isPadded={false} style={styles.card}>
          <EmptyState
            title={t('history.events.emptyTitle')}
            message={t('history.events.emptyMessage')}
          >
            <Button
              icon="lightbulb-on-outline"
              label={t('history.events.openReview')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
            />
          </EmptyState>
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  card: { paddingHorizontal: spacing.xl },
});
