import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { AppMark } from '../../components/primitives/AppMark';
import { ListGroup } from '../../components/primitives/ListGroup';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { APP_VERSION } from './appVersion';
import { CreditSection } from './CreditSection';
import { Statement } from './Statement';

const STATEMENT_SECTIONS = [
  {
    id: 'privacy',
    statements: [
      { id: 'storage', icon: 'cellphone-lock' },
      { id: 'backups', icon: 'cellphone-arrow-down' },
      { id: 'network', icon: 'web' },
      { id: 'ads', icon: 'eye-off-outline' },
    ],
  },
  {
    id: 'services',
    statements: [
      { id: 'prices', icon: 'currency-jpy' },
      { id: 'trademarks', icon: 'registered-trademark' },
    ],
  },
] as const;

export function AboutScreen() {
  const { t, formatDate } = useLocalization();
  const { catalogVersion, publishedDate } = useAppStore(selectCatalog);

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <ScrollContent>
        <View style={styles.summary}>
          <AppMark size={72} />
          <Text variant="section" isCentered style={styles.appVersion}>
            {t('about.appVersion', { version: APP_VERSION })}
          </Text>
          <Text variant="detail" color="muted" isCentered>
            {t('about.catalogVersion', {
              version: catalogVersion,
              date: formatDate(publishedDate, 'yearMonthDay'),
            })}
          </Text>
        </View>
        {STATEMENT_SECTIONS.map((section) => (
          <Section key={section.id} title={t(`about.sections.${section.id}`)}>
            <ListGroup>
              {section.statements.map(({ id, icon }) => (
                <Statement
                  key={id}
                  icon={icon}
                  title={t(`about.statements.${id}.title`)}
                  message={t(`about.statements.${id}.message`)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
        <CreditSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  appVersion: { marginTop: spacing.sm },
});
