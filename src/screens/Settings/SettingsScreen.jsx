import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import Column from '../../components/Column';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import OptionRow from '../../components/OptionRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import {useLanguage} from '../../context/LanguageContext';
import {useSaveSetting} from '../../hooks/useSaveSetting';
import {LANGUAGES} from '../../i18n/createLocalizer';
import DeleteProfileDialog from './DeleteProfileDialog';
import ProfileCard from './ProfileCard';
import {useLastBackupText} from './useLastBackupText';

function SettingsScreen({navigation}) {
  const {t, language} = useLanguage();
  const saveSetting = useSaveSetting();
  const lastBackupText = useLastBackupText();
  const [isDeletingProfile, setIsDeletingProfile] = useState(false);

  return (
    <Screen>
      <Header title={t('more.routes.Settings')} />
      <ScrollContent gap="md">
        <Column isInset>
          <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
        </Column>
        <Section title={t('settings.sections.language')}>
          <Column
            role="radiogroup"
            aria-label={t('settings.sections.language')}>
            {Object.keys(LANGUAGES).map(option => (
              <OptionRow
                key={option}
                label={t(`common.languageNames.${option}`)}
                title={t(`common.languageNames.${option}`)}
                isSelected={option === language}
                onPress={() => saveSetting('language', option)}
              />
            ))}
          </Column>
        </Section>
        <Section title={t('settings.sections.backup')}>
          <Column isInset>
            <Notice
              tone="accent"
              icon={Smartphone}
              title={t('settings.newPhone.title')}
              message={t('settings.newPhone.message')}
            />
          </Column>
          <ListRow
            title={t('settings.backup.title')}
            subtitle={lastBackupText}
            leading={<IconTile icon={LockKeyhole} />}
            hasChevron
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            title={t('profiles.restore')}
            subtitle={t('settings.restore.hint')}
            leading={<IconTile icon={ArchiveRestore} />}
            hasChevron
            onPress={() => navigation.navigate('Restore')}
          />
        </Section>
        <Section title={t('settings.sections.deletion')}>
          <ListRow
            title={t('settings.profile.delete')}
            titleColor="danger"
            subtitle={t('settings.profile.deleteHint')}
            leading={<IconTile icon={UserMinus} tone="danger" />}
            onPress={() => setIsDeletingProfile(true)}
          />
          <ListRow
            title={t('settings.deleteAll.title')}
            titleColor="danger"
            subtitle={t('settings.deleteAll.hint')}
            leading={<IconTile icon={Trash} tone="danger" />}
            hasChevron
            onPress={() => navigation.navigate('DeleteAll')}
          />
        </Section>
      </ScrollContent>
      {isDeletingProfile && (
        <DeleteProfileDialog onCancel={() => setIsDeletingProfile(false)} />
      )}
    </Screen>
  );
}

export default SettingsScreen;
