import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { ListGroupItem } from '../../components/primitives/ListGroupItem';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useSuggestionTexts } from '../../components/suggestions/useSuggestionTexts';
import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import { formatInteger } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

interface HiddenSuggestionsHeaderProps {
  hiddenCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function HiddenSuggestionsHeader(props: HiddenSuggestionsHeaderProps) {
  const { hiddenCount, isExpanded, onPress } = props;
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      <ListGroupItem isFirst isLast={!isExpanded}>
        <ListRow
          aria-expanded={isExpanded}
          leading={<Icon name="eye-off-outline" color="muted" />}
          title={t('review.hiddenTitle')}
          titleVariant="rowLabel"
          value={formatInteger(hiddenCount)}
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
          onPress={onPress}
        />
      </ListGroupItem>
    </View>
  );
}

interface HiddenSuggestionRowProps {
  suggestion: ResolvedSuggestion;
  isLast: boolean;
}

export const HiddenSuggestionRow = memo(function HiddenSuggestionRow({
  suggestion,
  isLast,
}: HiddenSuggestionRowProps) {
  const { t } = useLocalization();
  const { showSuggestions } = useAppActions();
  const { name, reason } = useSuggestionTexts(suggestion);
  return (
    <ListGroupItem isFirst={false} isLast={isLast}>
      <ListRow
        accessibilityLabel={[t('review.showAgain'), name, reason].join(', ')}
        leading={<ServiceLogo source={suggestion.subscription} size={36} />}
        title={name}
        subtitle={reason}
        value={
          <Text variant="detailStrong" color="primary">
            {t('review.showAgain')}
          </Text>
        }
        onPress={() => showSuggestions([suggestion])}
      />
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
});
