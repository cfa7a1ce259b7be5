import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/primitives/ListGroup';
import { SwitchRow } from '../../components/primitives/SwitchRow';
import { useLockState } from '../../flows/lock/lockContext';
import { METHOD_ICONS } from '../../flows/lock/methodIcons';
import { useSetLockEnabled } from '../../flows/lock/useSetLockEnabled';
import { useLocalization } from '../../i18n/localization';
import { selectIsLockEnabled } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { SettingIcon } from './SettingIcon';

export function PrivacySection() {
  const { t } = useLocalization();
  const isLockEnabled = useAppStore(selectIsLockEnabled);
  const setLockEnabled = useSetLockEnabled();
  const method = useLockState((state) => state.method);
  const isPasscodeMissing = method === 'none';

  return (
    <Section title={t('settings.privacy')}>
      <ListGroup>
        <SwitchRow
          leading={<SettingIcon name={METHOD_ICONS[method ?? 'none']} />}
          title={t(`settings.lock.${method ?? 'none'}`)}
          subtitle={t(isPasscodeMissing ? 'lock.passcodeRequired' : 'settings.lockHint')}
          isDisabled={isPasscodeMissing}
          isOn={isLockEnabled}
          onChange={(isOn) => void setLockEnabled(isOn)}
        />
      </ListGroup>
    </Section>
  );
}
