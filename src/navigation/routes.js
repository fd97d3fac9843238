import {BROWSE_ROUTES} from '../screens/Browse/routes';
import {BUDGET_ROUTES} from '../screens/Budget/routes';
import CollectionItemScreen from '../screens/Collection/CollectionItemScreen';
import CustomPerfumeFormScreen from '../screens/CustomPerfume/CustomPerfumeFormScreen';
import ExportCardScreen from '../screens/ExportCard/ExportCardScreen';
import InsightsScreen from '../screens/Insights/InsightsScreen';
import {KNOWLEDGE_ROUTES} from '../screens/Knowledge/routes';
import MedalsScreen from '../screens/Medals/MedalsScreen';
import AboutScreen from '../screens/More/AboutScreen';
import PerfumeScreen from '../screens/Perfume/PerfumeScreen';
import NewProfileScreen from '../screens/Profiles/NewProfileScreen';
import ProfilePickerScreen from '../screens/Profiles/ProfilePickerScreen';
import RestoreScreen from '../screens/Settings/RestoreScreen';
import {SETTINGS_ROUTES} from '../screens/Settings/routes';
import TriggersScreen from '../screens/Triggers/TriggersScreen';
import WearEntryScreen from '../screens/WearLog/WearEntryScreen';
import {WELLBEING_ROUTES} from '../screens/Wellbeing/routes';
import TabNavigator from './TabNavigator';

/** The screens that exist before a profile is selected. */
export const LAUNCH_ROUTES = {
  ProfilePicker: ProfilePickerScreen,
  NewProfile: NewProfileScreen,
  Restore: RestoreScreen,
};

export const DIARY_ROUTES = {
  Tabs: TabNavigator,
  NewProfile: NewProfileScreen,
  Restore: RestoreScreen,
  Perfume: PerfumeScreen,
  CollectionItem: CollectionItemScreen,
  WearEntry: WearEntryScreen,
  Medals: MedalsScreen,
  CustomPerfumeForm: CustomPerfumeFormScreen,
  Triggers: TriggersScreen,
  Insights: InsightsScreen,
  ExportCard: ExportCardScreen,
  About: AboutScreen,
  ...BROWSE_ROUTES,
  ...KNOWLEDGE_ROUTES,
  ...BUDGET_ROUTES,
  ...WELLBEING_ROUTES,
  ...SETTINGS_ROUTES,
};
