import MeditationScreen from './Meditation/MeditationScreen';
import NutritionNoteScreen from './Nutrition/NutritionNoteScreen';
import NutritionScreen from './Nutrition/NutritionScreen';
import ProgramScreen from './Programs/ProgramScreen';
import ProgramsScreen from './Programs/ProgramsScreen';
import SleepFormScreen from './Sleep/SleepFormScreen';
import SleepScreen from './Sleep/SleepScreen';
import WaterScreen from './Water/WaterScreen';
import WellbeingScreen from './WellbeingScreen';

export const WELLBEING_ROUTES = {
  Wellbeing: WellbeingScreen,
  Water: WaterScreen,
  Sleep: SleepScreen,
  SleepForm: SleepFormScreen,
  Meditation: MeditationScreen,
  Nutrition: NutritionScreen,
  NutritionNote: NutritionNoteScreen,
  Programs: ProgramsScreen,
  Program: ProgramScreen,
};
