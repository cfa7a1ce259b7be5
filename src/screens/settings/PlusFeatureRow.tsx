import { ListRow, type ListRowProps } from '../../components/primitives/ListRow';
import { Tag } from '../../components/primitives/Tag';
import { useLocalization } from '../../i18n/localization';

type PlusFeatureRowProps = Pick<ListRowProps, 'leading' | 'title' | 'subtitle' | 'onPress'>;

/** The row of a Plus feature, as a user without Plus sees it. */
export function PlusFeatureRow(props: PlusFeatureRowProps) {
  const { t } = useLocalization();
  return (
    <ListRow
      {...props}
      titleVariant="rowLabel"
      value={<Tag label={t('common.plus')} />}
      accessibilityLabel={`${props.title}, ${t('common.plus')}`}
    />
  );
}
