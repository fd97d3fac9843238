import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {useServices} from './ServicesContext';

const SETTING_NAMES = ['language', 'lastProfileId', 'lastBackupAt'];

const SettingsContext = createContext(null);
// A separate context, so that a changed setting does not re-render the components that only write.
const SettingsActionsContext = createContext(null);

async function readSettings({settingsStorage, getDeviceLocale}) {
  // An unreadable setting takes its default, so that the diary still opens.
  const [language, lastProfileId, lastBackupAt] = await Promise.all(
    SETTING_NAMES.map(name => settingsStorage.getItem(name).catch(() => null)),
  );
  const deviceLanguage = /^ar\b/.test(getDeviceLocale()) ? 'ar' : 'en';
  return {language: language ?? deviceLanguage, lastProfileId, lastBackupAt};
}

/** Provides the device-wide settings. Values are strings, or null when unset. */
export function SettingsProvider({children}) {
  const services = useServices();
  const [settings, setSettings] = useState(null);

  useEffect(() => {
    readSettings(services).then(setSettings);
  }, [services]);

  const actions = useMemo(() => {
    const {settingsStorage} = services;
    return {
      saveSetting(name, settingValue) {
        setSettings(current => ({...current, [name]: settingValue}));
        return settingValue === null
          ? settingsStorage.removeItem(name)
          : settingsStorage.setItem(name, settingValue);
      },
      /** The current language stays on screen until the next launch. */
      deleteSettings() {
        setSettings(({language}) => ({
          language,
          lastProfileId: null,
          lastBackupAt: null,
        }));
        return Promise.all(
          SETTING_NAMES.map(name => settingsStorage.removeItem(name)),
        );
      },
    };
  }, [services]);

  return (
    settings && (
      <SettingsActionsContext value={actions}>
        <SettingsContext value={settings}>{children}</SettingsContext>
      </SettingsActionsContext>
    )
  );
}

export function useSettings() {
  return useContext(SettingsContext);
}

/** Returns {saveSetting, deleteSettings}. */
export function useSettingsActions() {
  return useContext(SettingsActionsContext);
}
