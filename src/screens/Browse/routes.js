import AwardWinnersScreen from './AwardWinnersScreen';
import BrandScreen from './BrandScreen';
import DirectoryScreen from './DirectoryScreen';
import NoteScreen from './NoteScreen';
import PerfumerScreen from './PerfumerScreen';
import RecentReleasesScreen from './RecentReleasesScreen';

export const BROWSE_ROUTES = {
  AwardWinners: AwardWinnersScreen,
  Brand: BrandScreen,
  Directory: DirectoryScreen,
  Note: NoteScreen,
  Perfumer: PerfumerScreen,
  RecentReleases: RecentReleasesScreen,
};
