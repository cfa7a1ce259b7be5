import { Section } from '../../components/layout/Section';
import { Icon } from '../../components/primitives/Icon';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { useOpenLink } from '../../flows/useOpenLink';
import { useLocalization } from '../../i18n/localization';

const CREDITS = [
  { id: 'simpleIcons', name: 'Simple Icons', url: 'https://github.com/simple-icons/simple-icons' },
  { id: 'arcticons', name: 'Arcticons', url: 'https://github.com/Arcticons-Team/Arcticons' },
  {
    id: 'arcticonsLicense',
    name: 'CC BY-SA 4.0',
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  {
    id: 'materialDesignIcons',
    name: 'Material Design Icons',
    url: 'https://github.com/Templarian/MaterialDesign',
  },
] as const;

export function CreditSection() {
  const { t } = useLocalization();
  const openLink = useOpenLink();

  return (
    <Section title={t('about.credits')}>
      <ListGroup>
        {CREDITS.map(({ id, name, url }) => (
          <ListRow
            key={id}
            role="link"
            title={name}
            titleVariant="rowLabel"
            subtitle={t(`about.credit.${id}`)}
            accessory={<Icon name="open-in-new" size={18} color="muted" />}
            onPress={() => void openLink(url)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
